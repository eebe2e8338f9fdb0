import { orderPatchSchema } from '@errand/core';

export const contactSchema = orderPatchSchema.pick({ contactName: true, contactPhone: true }).required();
