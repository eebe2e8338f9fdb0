import { formatCount, parseAmount, productInputSchema, readOr, type Product } from '@errand/core';
import * as z from 'zod';

import { TRANSLATED_TAGS } from '@/components/shared/product/tags';
import { currentLang } from '@/lib/i18n';

export interface ProductValues {
  name: string;
  nameEn: string;
  description: string;
  descriptionEn: string;
  price: string;
  stock: string;
  giftable: boolean;
  hidden: boolean;
  tags: string[];
  otherTags: string;
  /** Paths on the server, and URIs of photos not sent yet. */
  photos: string[];
}

const { stock, tags } = productInputSchema.shape;

export const productFormSchema = productInputSchema
  .omit({ supplierId: true })
  .extend({
    stock: z.string().transform(readOr('count', parseAmount)).pipe(stock),
    otherTags: z.string(),
    photos: z.array(z.string()),
  })
  .transform(({ otherTags, ...product }, context) => {
    const typed = otherTags.split(/[,;\n]/).map((tag) => tag.trim());
    const all = tags.safeParse([...(product.tags ?? []), ...typed.filter(Boolean)]);
    for (const issue of all.error?.issues ?? []) context.addIssue({ ...issue, path: ['otherTags'] });
    return { ...product, tags: all.data };
  });

export function productValues(product?: Product): ProductValues {
  const saved = product?.tags ?? [];
  return {
    name: product?.name ?? '',
    nameEn: product?.nameEn ?? '',
    description: product?.description ?? '',
    descriptionEn: product?.descriptionEn ?? '',
    price: product ? formatCount(product.price, currentLang()) : '',
    stock: String(product?.stock ?? ''),
    giftable: product?.giftable ?? false,
    hidden: product?.hidden ?? false,
    tags: saved.filter((tag) => TRANSLATED_TAGS.includes(tag)),
    otherTags: saved.filter((tag) => !TRANSLATED_TAGS.includes(tag)).join(', '),
    photos: product?.photos ?? [],
  };
}
