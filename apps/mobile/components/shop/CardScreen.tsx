import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { isRefusal } from '@/api/errors';
import { usePrintedLink, useShop } from '@/api/shop';
import { LanguageSwitch } from '@/components/shared/person/LanguageSwitch';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

import { printPage } from './print';
import { A6, PrintedCard } from './PrintedCard';

export function CardScreen(): ReactElement {
  const { t } = useLingui();
  const { token, id } = useLocalSearchParams<{ token: string; id: string }>();
  const path = usePathname();
  const shop = useShop(token);
  const link = usePrintedLink(token, id);
  const { space } = useUnistyles().theme;
  const scale = Math.min(1, (useWindowDimensions().width - 2 * space.lg) / A6.width);
  const order = shop.data?.items.find(({ orderId }) => orderId === id);
  const card = order?.card;
  const gone = isRefusal(shop.error) || isRefusal(link.error) || (shop.data && !card);
  const toOrders = (): void => router.dismissTo(`/shop/${token}`);

  return (
    <Screen
      title={t`The card`}
      back={toOrders}
      right={<LanguageSwitch />}
      footer={!gone && card && link.data && <Button label={t`Print`} onPress={() => printPage(path)} />}
    >
      {gone ? (
        <EmptyState
          art="letter"
          title={t`There is no card to print`}
          message={t`The order has been picked up or cancelled.`}
          action={{ label: t`See your orders`, onPress: toOrders }}
        />
      ) : (
        <QueryView query={card ? link : { ...shop, data: undefined }}>
          {({ url }) => (
            <>
              <View style={{ alignSelf: 'center', width: A6.width * scale, height: A6.height * scale }}>
                <View style={{ ...A6, transform: [{ scale }], transformOrigin: 'top left' }}>
                  {card && <PrintedCard card={card} note={order.note} url={url} />}
                </View>
              </View>
              <Text variant="small" tone="muted" center>
                {t`Print it on A6 (105 × 148 mm), or on larger paper and cut it out. Put it in with the gift.`}
              </Text>
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
