import { sellsCatalogueGoods, type OrderType } from '@errand/core';
import { memo, type ReactElement } from 'react';

import { CatalogueStep } from './items/CatalogueStep';
import { ListStep } from './items/ListStep';
import { PackageStep } from './items/PackageStep';
import { ReviewStep } from './review/ReviewStep';
import { ServiceStep } from './ServiceStep';
import type { Step } from './steps';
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
  if (sellsCatalogueGoods(type)) return <CatalogueStep type={type} />;
  return type === 'purchase' ? <ListStep /> : <PackageStep type={type} />;
});
