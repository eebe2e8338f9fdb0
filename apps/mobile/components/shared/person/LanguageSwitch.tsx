import type { ReactElement } from 'react';

import { changeLanguage } from '@/api/me';
import { Button } from '@/components/ui/Button';
import { useLang } from '@/lib/i18n';

/** Names the other language in that language, so that whoever needs it can read it. */
export function LanguageSwitch(): ReactElement {
  const vietnamese = useLang() === 'vi';
  return (
    <Button
      compact
      variant="outline"
      icon="globe-outline"
      label={vietnamese ? 'English' : 'Tiếng Việt'}
      onPress={() => changeLanguage(vietnamese ? 'en' : 'vi')}
    />
  );
}
