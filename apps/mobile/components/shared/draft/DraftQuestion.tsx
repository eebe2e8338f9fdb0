import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Box } from '@/components/ui/Box';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import { DraftRow } from './DraftRow';
import { closeDraftQuestion, resumeDraft, useDraftQuestion } from './entry';

/** Asks before a draft is replaced or added to, on whichever screen that happens. */
export function DraftQuestion(): ReactElement | null {
  const { t } = useLingui();
  const question = useDraftQuestion((state) => state.question);
  if (!question) return null;
  const { type, replace, add } = question;
  const answer = (action: () => void) => (): void => {
    closeDraftQuestion();
    action();
  };

  return (
    <Sheet
      open
      title={t`You have an unfinished order`}
      onClose={closeDraftQuestion}
      footer={
        <>
          {add ? (
            <Button label={t`Add to that order`} onPress={answer(add)} />
          ) : (
            <Button label={t`Go on with that order`} onPress={answer(() => resumeDraft(type))} />
          )}
          <Button variant="outline" label={t`Replace it with this one`} onPress={answer(replace)} />
        </>
      }
    >
      <Box rows>
        <DraftRow type={type} />
      </Box>
    </Sheet>
  );
}
