import { LANGS, type CardDesign } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { Box } from '@/components/ui/Box';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { useLang } from '@/lib/i18n';

import { WISHES } from './wishes';

interface Props {
  design: CardDesign;
  onPick: (wish: string) => void;
  onClose: () => void;
}

const LANG_NAMES = { vi: 'Tiếng Việt', en: 'English' };

export function WishSheet({ design, onPick, onClose }: Props): ReactElement {
  const { t } = useLingui();
  const [lang, setLang] = useState(useLang());
  return (
    <Sheet open onClose={onClose} title={t`Suggested wishes`}>
      <Row>
        {LANGS.map((code) => (
          <Chip key={code} label={LANG_NAMES[code]} selected={code === lang} onPress={() => setLang(code)} />
        ))}
      </Row>
      <Column>
        {WISHES[design][lang].map((wish) => (
          <Box key={wish} rows>
            <ListRow
              title={wish}
              right={<Icon name="add" tone="tint" />}
              onPress={() => {
                onPick(wish);
                onClose();
              }}
            />
          </Box>
        ))}
      </Column>
    </Sheet>
  );
}
