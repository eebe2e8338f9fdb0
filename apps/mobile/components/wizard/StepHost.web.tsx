import { ORDER_TYPES } from '@errand/core';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { useIsFetching } from '@tanstack/react-query';
import { Activity, useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { useOnline } from '@/lib/connectivity';
import { useDrafts } from '@/stores/draft';

import type { Step } from './steps';
import { StepView } from './StepView';

const PAUSE_MS = 200;

/** Says when a hidden step is worth drawing again: once the typing has paused and its data has arrived. */
function ChangeWatcher({ onOutdated }: { onOutdated: () => void }): null {
  const drafts = useDrafts((state) => state.drafts);
  const loading = useIsFetching({ predicate: ({ state }) => state.data === undefined }) > 0;
  const [drawn, setDrawn] = useState(loading ? undefined : drafts);
  useEffect(() => {
    if (loading || drawn === drafts) return;
    const timer = setTimeout(() => {
      setDrawn(drafts);
      onOutdated();
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drafts, loading, drawn, onOutdated]);
  return null;
}

/**
 * On a prefetched page, draws the step unseen and in idle time, so that a tap only reveals it. A hidden step runs
 * no effects. When it is revealed, it reads the draft and the query cache again before it is painted.
 */
export function StepHost({ step }: { step: Step }): ReactElement {
  const chosen = useDrafts((state) => state.type);
  const { key } = useRoute();
  const open = useNavigationState(({ routes }) => routes.some((route) => route.key === key));
  const [edition, setEdition] = useState(0);
  const redraw = (): void => setEdition(edition + 1);

  // A hidden step would miss a change of theme or connection, and the browser's back can hide a used one.
  const setting = [open, useUnistyles().theme.isDark, useOnline()].join();
  const [drawnIn, setDrawnIn] = useState(setting);
  if (setting !== drawnIn) {
    setDrawnIn(setting);
    if (!open) redraw();
  }

  // The tap that opens the items also chooses the service. The other four are dropped after the paint.
  const undecided = !useDeferredValue(open) && step === 'items';
  return (
    <>
      {(undecided ? ORDER_TYPES : [chosen]).map((type) => (
        <Activity key={`${step} ${type} ${edition}`} mode={open && type === chosen ? 'visible' : 'hidden'}>
          <StepView step={step} type={type} />
        </Activity>
      ))}
      {!open && <ChangeWatcher onOutdated={redraw} />}
    </>
  );
}
