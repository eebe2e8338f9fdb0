import { GIFT_TAG, type Product } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactElement } from 'react';

import { addProduct, changeProduct } from '@/api/operator';
import { uploadPhoto } from '@/api/photos';
import { toggleTag, TRANSLATED_TAGS, useTagLabel } from '@/components/shared/product/tags';
import { Chip } from '@/components/ui/Chip';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { discardPhoto } from '@/lib/photo-files';
import { toast } from '@/lib/toast';

import { changedFields } from '../changed-fields';
import { PhotosField } from './PhotosField';
import { productFormSchema, productValues, type ProductValues } from './product-form';
import { keepProductForm, keptProductValues } from './unsaved-product';

interface Props {
  supplierId: string;
  /** As it was when the sheet opened. */
  product?: Product;
  onClose: () => void;
}

export function ProductSheet({ supplierId, product, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const tagLabel = useTagLabel();
  const [defaultValues] = useState(() => productValues(product));
  // A retry must name the same ids, or it would be another request.
  const [uploaded] = useState(() => new Map<string, string>());

  async function onServer(photo: string): Promise<string> {
    if (defaultValues.photos.includes(photo)) return photo;
    const id = uploaded.get(photo) ?? (await uploadPhoto(photo));
    uploaded.set(photo, id);
    return id;
  }

  const { form, error } = useSchemaForm({
    schema: productFormSchema,
    defaultValues,
    onSubmit: async (typed) => {
      const fields = { ...typed, photos: await Promise.all(typed.photos.map(onServer)) };
      if (product)
        await changeProduct(product.id, changedFields(productFormSchema.parse(defaultValues), fields));
      else await addProduct({ ...fields, supplierId });
      for (const photo of uploaded.keys()) discardPhoto(photo);
      toast.show(t`Product saved`);
      onClose();
    },
  });

  // A browser's Back leaves the page without asking, so what is typed is kept until it is saved or discarded.
  useEffect(() => {
    const kept = keptProductValues(supplierId);
    for (const [name, value] of Object.entries(kept ?? {}))
      form.setFieldValue(name as keyof ProductValues, value);
    const watch = form.store.subscribe(() => keepProductForm(supplierId, form.store.state.values));
    return () => watch.unsubscribe();
  }, [form, supplierId]);

  return (
    <FormSheet
      form={form}
      error={error}
      title={product ? t`Edit product` : t`Add a product`}
      submitLabel={t`Save`}
      onClose={onClose}
    >
      <form.AppField name="name">{(field) => <field.TextField label={t`Product name`} />}</form.AppField>
      <form.AppField name="price">
        {(field) => <field.TextField label={t`Price`} inputMode="numeric" suffix="₫" />}
      </form.AppField>
      <form.AppField name="stock">
        {(field) => (
          <field.TextField label={t`Stock`} inputMode="numeric" hint={t`At 0 it shows as sold out.`} />
        )}
      </form.AppField>
      <form.AppField name="photos">
        {(field) => <PhotosField value={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
      <form.AppField name="description">
        {(field) => <field.TextField label={t`Description`} multiline />}
      </form.AppField>
      <form.AppField name="giftable">
        {(field) => (
          <SwitchRow label={t`Offer it as a gift`} value={field.state.value} onChange={field.handleChange} />
        )}
      </form.AppField>
      <form.AppField name="hidden">
        {(field) => (
          <SwitchRow
            label={t`Hide it`}
            hint={t`Customers cannot find or order it. Orders already placed go on.`}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.AppField>
      <form.AppField name="tags">
        {({ state: { value }, handleChange }) => (
          <Column gap="xs" role="group" aria-label={t`Tags`}>
            <Text variant="label">{t`Tags`}</Text>
            <Row wrap gap="xs">
              {TRANSLATED_TAGS.filter((tag) => tag !== GIFT_TAG).map((tag) => (
                <Chip
                  key={tag}
                  label={tagLabel(tag)}
                  selected={value.includes(tag)}
                  onPress={() => handleChange(toggleTag(value, tag))}
                />
              ))}
            </Row>
          </Column>
        )}
      </form.AppField>
      <form.AppField name="otherTags">
        {(field) => (
          <field.TextField label={t`Other tags`} hint={t`Separate them with commas.`} autoCapitalize="none" />
        )}
      </form.AppField>
      <form.AppField name="nameEn">
        {(field) => <field.TextField label={t`English name (optional)`} />}
      </form.AppField>
      <form.AppField name="descriptionEn">
        {(field) => <field.TextField label={t`English description (optional)`} multiline />}
      </form.AppField>
    </FormSheet>
  );
}
