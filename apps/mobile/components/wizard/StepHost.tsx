import type { ReactElement } from 'react';

import { useDrafts } from '@/stores/draft';

import type { Step } from './steps';
import { StepView } from './StepView';

export function StepHost({ step }: { step: Step }): ReactElement {
  const type = useDrafts((state) => state.type);
  return <StepView key={type} step={step} type={type} />;
}
