import { areaInputSchema, readGeoJson, refusalText } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { getDocumentAsync } from 'expo-document-picker';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { addArea } from '@/api/operator';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { currentLang } from '@/lib/i18n';
import { readTextFile } from '@/lib/text-file';
import { toast } from '@/lib/toast';

/** Several times the longest outline allowed, however it is indented. */
const FILE_BYTES = 2 * 1024 * 1024;

const schema = z.object({
  name: areaInputSchema.shape.name,
  outline: z.string().transform((text, context) => {
    const reading = readGeoJson(text);
    if ('polygon' in reading) return reading.polygon;
    context.addIssue({ code: 'custom', message: reading.fault });
    return z.NEVER;
  }),
});

export function AreaSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema,
    defaultValues: { name: '', outline: '' },
    onSubmit: async ({ name, outline }) => {
      await addArea({ name, polygon: outline });
      toast.show(t`Errand now delivers in ${name}`);
      onClose();
    },
  });

  async function chooseFile(): Promise<void> {
    // Phones know no type for .geojson, so a filter would hide those files.
    const file = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!file) return;
    if ((file.size ?? 0) > FILE_BYTES) return toast.error(refusalText('too_large', currentLang()));
    const text = await readTextFile(file);
    const reading = readGeoJson(text);
    if (!form.getFieldValue('name'))
      form.setFieldValue('name', ('name' in reading && reading.name) || file.name.replace(/\.\w+$/, ''));
    form.setFieldValue('outline', text);
  }

  return (
    <FormSheet
      form={form}
      error={error}
      title={t`Add an area`}
      submitLabel={t`Save and switch on`}
      onClose={onClose}
    >
      <Text tone="muted">{t`Draw one polygon in geojson.io or QGIS, and save it as GeoJSON.`}</Text>
      <Button
        variant="outline"
        icon="document-outline"
        label={t`Choose a file`}
        onPress={() => void chooseFile().catch(() => toast.error(t`That file could not be read.`))}
      />
      <form.AppField name="outline">
        {(field) => (
          <field.TextField
            label={t`Or paste the GeoJSON`}
            multiline
            numberOfLines={5}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <form.AppField name="name">{(field) => <field.TextField label={t`Area name`} />}</form.AppField>
    </FormSheet>
  );
}
