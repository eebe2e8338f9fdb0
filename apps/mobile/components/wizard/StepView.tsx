import type { OrderType } from '@errand/core';
import { memo, type ReactElement } from 'react';

import type { Step } from '@/components/shared/draft/steps';
import { SERVICE_LOOKS } from '@/lib/services';

import { CatalogueStep } from './items/CatalogueStep';
import { ListStep } from './items/ListStep';
import { PackageStep } from './items/PackageStep';
import { ReviewStep } from './review/ReviewStep';
import { ServiceStep } from './ServiceStep';
import { StopsStep } from './stops/StopsStep';

// Earlier steps stay mounted under the current one, and must not draw again with each move.
export const StepView = memo(function StepView({
  step,
  type,
}: {
  step: Step;
  type: OrderType;
}): ReactElement {
  if (step === 'service') return <ServiceStep />;
  if (step === 'stops') return <StopsStep type={type} />;
  if (step === 'review') return <ReviewStep type={type} />;
  const { itemsStep } = SERVICE_LOOKS[type];
  if (itemsStep === 'catalogue') return <CatalogueStep type={type} />;
  return itemsStep === 'list' ? <ListStep /> : <PackageStep type={type} />;
});
