import type { Product } from '@errand/core';

import { createUserStore } from '@/stores/user-store';

import type { ProductValues } from './product-form';

/** Each supplier's open product form: the product as it was when the form opened, and what has been typed. */
const useOpenForms = createUserStore<
  Record<string, { product?: Product; values?: ProductValues } | undefined>
>({
  name: 'product-forms',
  version: 1,
  initial: {},
});

export function useProductForm(supplierId: string): { product?: Product } | undefined {
  const isOpen = useOpenForms((forms) => forms[supplierId] !== undefined);
  const product = useOpenForms((forms) => forms[supplierId]?.product);
  return isOpen ? { product } : undefined;
}

export function openProductForm(supplierId: string, product?: Product): void {
  useOpenForms.setState({ [supplierId]: { product } });
}

export function closeProductForm(supplierId: string): void {
  useOpenForms.setState({ [supplierId]: undefined });
}

export function keptProductValues(supplierId: string): ProductValues | undefined {
  return useOpenForms.getState()[supplierId]?.values;
}

export function keepProductForm(supplierId: string, values: ProductValues): void {
  const open = useOpenForms.getState()[supplierId];
  if (open && open.values !== values) useOpenForms.setState({ [supplierId]: { ...open, values } });
}
