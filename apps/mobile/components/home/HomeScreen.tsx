import { OCCASIONS } from '@errand/core';
import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { refreshProducts } from '@/api/products';
import { UnfinishedDrafts } from '@/components/shared/draft/UnfinishedDrafts';
import { AmountsDue } from '@/components/shared/payment/AmountsDue';
import { openSearch } from '@/components/shared/product/search-route';
import { TagChips } from '@/components/shared/product/TagChips';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';

import { ActiveOrders, ScheduledOrders } from './ActiveOrders';
import { AreaNotice } from './AreaNotice';
import { BasketNotices } from './BasketNotice';
import { FeaturedStrip } from './FeaturedStrip';
import { Occasions } from './Occasions';
import { OrderingPreload } from './OrderingPreload';
import { ServiceTiles } from './ServiceTiles';
import { Suggestions } from './Suggestions';

export function HomeScreen(): ReactElement {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  useFocusEffect(refreshProducts);

  function search(q: string, tags: string[] = []): void {
    openSearch({ q, tags });
    setTyped('');
  }

  const searchBar = (
    <Column style={styles.bar}>
      <SearchField
        label={t`Search gifts and goods`}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => search(typed)}
      />
    </Column>
  );

  return (
    <Screen wide top={searchBar}>
      <OrderingPreload />
      {typed.trim() ? (
        <Suggestions typed={typed} onSearch={search} />
      ) : (
        <>
          <Column gap="md" style={styles.lead}>
            <TagChips without={OCCASIONS} onPress={(tag) => search('', [tag])} />
            <AreaNotice />
            <AmountsDue />
            <ActiveOrders />
            <UnfinishedDrafts />
            <BasketNotices />
          </Column>
          <ServiceTiles />
          <ScheduledOrders />
          <FeaturedStrip />
          <Occasions />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { paddingTop: theme.space.lg },
  lead: { marginTop: -theme.space.sm },
}));
