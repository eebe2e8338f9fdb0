import {
  cashDueAt,
  isPlaced,
  isUnloading,
  LIMITS,
  needsPhoto,
  straightDistanceM,
  type CourierStep,
  type Order,
  type Stop,
} from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { queueStep } from '@/api/outbox';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import type { Step } from '@/stores/outbox';

import { positionNow } from './position-pace';
import { ProofSheet } from './ProofSheet';

interface StepSheets {
  /** Takes a step at once, or opens the sheet that it needs. */
  begin: (job: Order, stop: Stop, step: CourierStep) => void;
  fileReceipt: () => void;
  sheets: ReactElement;
}

function offPinM(stop: Stop): number {
  const position = positionNow();
  return position && isUnloading(stop) && isPlaced(stop) ? straightDistanceM(position, stop) : 0;
}

/**
 * The sheets that a step opens. They outlive the job, so that cash being counted or a receipt being typed
 * when it is cancelled still reaches the server. `held` is the job while the courier has a stop of it to work at.
 */
export function useStepSheets(orderId: string, held: Order | undefined): StepSheets {
  const { t } = useLingui();
  const { money, distance } = useFormat();
  const [cash, setCash] = useState<{ amount: number; stopId: string }>();
  const [far, setFar] = useState<{ stop: Stop; metres: number }>();
  const [proof, setProof] = useState<{ stop: Stop | undefined; open: boolean }>();
  const total = money(cash?.amount ?? 0);
  const away = distance(far?.metres ?? 0);

  function take(step: Step): void {
    haptics.success();
    void queueStep(orderId, step);
  }

  function begin(job: Order, stop: Stop, step: CourierStep): void {
    if (step === 'cash') return setCash({ amount: cashDueAt(job, stop), stopId: stop.id });
    if (step === 'at_pickup' || step === 'delivering' || !needsPhoto(stop))
      return take({ kind: 'status', body: { status: step, stopId: stop.id, position: positionNow() } });
    const metres = offPinM(stop);
    if (metres > LIMITS.handOverM) setFar({ stop, metres });
    else setProof({ stop, open: true });
  }

  const sheets = (
    <>
      <ConfirmSheet
        open={cash !== undefined}
        title={t`Do you have ${total} in hand?`}
        message={t`Count it first. It goes on your account, and cannot be undone.`}
        confirmLabel={t`I have the cash`}
        onClose={() => setCash(undefined)}
        onConfirm={() => {
          if (cash) take({ kind: 'cash', body: cash });
          setCash(undefined);
        }}
      />
      <ConfirmSheet
        open={far !== undefined}
        title={t`You are ${away} from this stop`}
        message={t`Check the address and the name. The operator will see the distance.`}
        confirmLabel={t`This is the right place`}
        onClose={() => setFar(undefined)}
        onConfirm={() => {
          setProof({ stop: far?.stop, open: true });
          setFar(undefined);
        }}
      />
      {proof && (
        <ProofSheet
          key={proof.stop?.id}
          {...proof}
          orderId={orderId}
          job={held}
          onClose={() => setProof({ ...proof, open: false })}
          onDone={() => setProof(undefined)}
        />
      )}
    </>
  );

  // A receipt that was begun before the job ended opens as it was left.
  const fileReceipt = (): void =>
    setProof({ stop: proof?.stop?.tasks.includes('buy') ? proof.stop : undefined, open: true });
  return { begin, fileReceipt, sheets };
}
