import { readGeoJson, refusalText, type ServiceArea } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { getDocumentAsync } from 'expo-document-picker';
import type { ReactElement } from 'react';

import { addArea, changeArea } from '@/api/operator';
import { PlaceField } from '@/components/shared/places/PlaceField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useSchemaForm } from '@/components/ui/form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { currentLang } from '@/lib/i18n';
import { readTextFile } from '@/lib/text-file';
import { toast } from '@/lib/toast';

import { areaFormSchema, polygonOf, polygonSoFar, type AreaValues } from './area-form';
import { AreaPreview } from './AreaPreview';

/** Several times the longest outline allowed, however it is indented. */
const FILE_BYTES = 2 * 1024 * 1024;

export function AreaSheet({ area, onClose }: { area?: ServiceArea; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const defaultValues: AreaValues = {
    name: area?.name ?? '',
    shape: area ? 'kept' : 'circle',
    centre: null,
    radius: '5',
    geoJson: '',
  };
  const { form, error } = useSchemaForm({
    schema: areaFormSchema,
    defaultValues,
    onSubmit: async (typed) => {
      const { name } = typed;
      const changes = { name, polygon: polygonOf(typed) };
      await (area ? changeArea(area.id, changes) : addArea(changes));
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
    form.setFieldValue('geoJson', text);
  }

  const fields = {
    kept: <Text tone="muted">{t`If you give it a new outline, orders already placed carry on.`}</Text>,
    circle: (
      <>
        <form.AppField key="centre" name="centre">
          {({ state, handleChange }) => (
            <PlaceField
              label={t`Centre`}
              value={state.value}
              onChange={handleChange}
              missing={!state.meta.isValid}
            />
          )}
        </form.AppField>
        <form.AppField key="radius" name="radius">
          {(field) => <field.TextField label={t`Radius`} inputMode="decimal" suffix="km" />}
        </form.AppField>
      </>
    ),
    geojson: (
      <>
        <Text tone="muted">{t`Draw one polygon in geojson.io or QGIS, and save it as GeoJSON.`}</Text>
        <Button
          variant="outline"
          icon="document-outline"
          label={t`Choose a file`}
          onPress={() => void chooseFile().catch(() => toast.error(t`That file could not be read.`))}
        />
        <form.AppField name="geoJson">
          {(field) => (
            <field.TextField
              label={t`Or paste the GeoJSON`}
              multiline
              numberOfLines={4}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      </>
    ),
  };
  const shapes: [AreaValues['shape'], string][] = [
    ['kept', t`As it is`],
    ['circle', t`Centre and radius`],
    ['geojson', 'GeoJSON'],
  ];

  return (
    <FormSheet
      form={form}
      error={error}
      title={area ? t`Edit area` : t`Add an area`}
      submitLabel={area ? t`Save` : t`Save and switch on`}
      onClose={onClose}
    >
      <form.AppField name="name">{(field) => <field.TextField label={t`Area name`} />}</form.AppField>
      <form.AppField name="shape">
        {({ state, handleChange }) => (
          <>
            <Row wrap role="group" aria-label={t`Outline`}>
              {shapes.slice(area ? 0 : 1).map(([shape, label]) => (
                <Chip
                  key={shape}
                  label={label}
                  selected={shape === state.value}
                  onPress={() => handleChange(shape)}
                />
              ))}
            </Row>
            {fields[state.value]}
          </>
        )}
      </form.AppField>
      <form.Subscribe selector={(state) => state.values}>
        {(values) => {
          const polygon = values.shape === 'kept' ? area?.polygon : polygonSoFar(values);
          return polygon && <AreaPreview polygon={polygon} />;
        }}
      </form.Subscribe>
    </FormSheet>
  );
}
