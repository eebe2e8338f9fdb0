import '@/lib/i18n';

import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { queryClient } from '@/api/query-client';
import { SheetHost } from '@/components/ui/Sheet';
import { TapGuard } from '@/components/ui/tap-guard';

function Surroundings({ children }: { children: ReactNode }): ReactElement {
  return (
    <I18nProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <TapGuard>
          <SheetHost>{children}</SheetHost>
        </TapGuard>
      </QueryClientProvider>
    </I18nProvider>
  );
}

/** Renders one part of the kit, without the app's routes. */
export function renderPart(part: ReactElement): void {
  render(part, { wrapper: Surroundings });
}
