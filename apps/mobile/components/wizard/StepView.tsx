import type { OrderType } from '@errand/core';
import { memo, type ReactElement } from 'react';

import { cargoIn } from '@/components/shared/draft/request';
import type { Step } from '@/components/shared/draft/steps';
import { useDraft } from '@/stores/draft';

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
  const cargo = useDraft(type, (draft) => cargoIn(type, draft));
  if (step === 'service') return <ServiceStep />;
  if (step === 'stops') return <StopsStep type={type} />;
  if (step === 'review') return <ReviewStep type={type} />;
  if (cargo === 'products') return <CatalogueStep type={type} />;
  return cargo === 'list' ? <ListStep type={type} /> : <PackageStep type={type} />;
});
