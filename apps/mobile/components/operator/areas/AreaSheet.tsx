import { areaInputSchema, readGeoJson, refusalText, type ServiceArea } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { getDocumentAsync } from 'expo-document-picker';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { addArea, changeArea } from '@/api/operator';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { currentLang } from '@/lib/i18n';
import { readTextFile } from '@/lib/text-file';
import { toast } from '@/lib/toast';

/** Several times the longest outline allowed, however it is indented. */
const FILE_BYTES = 2 * 1024 * 1024;

const newAreaSchema = z.object({
  name: areaInputSchema.shape.name,
  outline: z.string().transform((text, context) => {
    const reading = readGeoJson(text);
    if ('polygon' in reading) return reading.polygon;
    context.addIssue({ code: 'custom', message: reading.fault });
    return z.NEVER;
  }),
});

/** An empty outline keeps the one that the area has. */
const changeSchema = newAreaSchema.extend({
  outline: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(newAreaSchema.shape.outline.optional()),
});

export function AreaSheet({ area, onClose }: { area?: ServiceArea; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { form, error } = useSchemaForm({
    schema: area ? changeSchema : newAreaSchema,
    defaultValues: { name: area?.name ?? '', outline: '' },
    onSubmit: async ({ name, outline }) => {
      if (area) await changeArea(area.id, { name, polygon: outline });
      else if (outline) await addArea({ name, polygon: outline });
      toast.show(area ? t`${name} is saved` : t`Errand now delivers in ${name}`);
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
      title={area ? t`Edit area` : t`Add an area`}
      submitLabel={area ? t`Save` : t`Save and switch on`}
      onClose={onClose}
    >
      <form.AppField name="name">{(field) => <field.TextField label={t`Area name`} />}</form.AppField>
      <Text tone="muted">
        {area
          ? t`The outline stays as it is unless you give a new one, as GeoJSON. Orders already placed carry on.`
          : t`Draw one polygon in geojson.io or QGIS, and save it as GeoJSON.`}
      </Text>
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
    </FormSheet>
  );
}
