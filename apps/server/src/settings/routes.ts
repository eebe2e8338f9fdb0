import { settingsPatchSchema, settingsSchema } from '@errand/core';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { changeSettings, readSettings } from './settings';

export function settingsRoutes(api: Api, { db }: Services): void {
  const config = { access: 'operator' } as const;
  const response = { 200: settingsSchema };

  api.get(
    '/operator/settings',
    { config, schema: { summary: "The installation's settings", response } },
    () => readSettings(db.read),
  );

  api.patch(
    '/operator/settings',
    { config, schema: { summary: 'Change or clear settings', body: settingsPatchSchema, response } },
    ({ body }) => db.transact((transaction) => changeSettings(transaction, body)),
  );
}
