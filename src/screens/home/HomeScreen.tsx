import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGetHomeQuery } from '../../api/generated/endpoints';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { colors, spacing } from '../../theme';
import LocationPermissionCard from '../distress/LocationPermissionCard';
import EventCard from '../events/EventCard';
import { hasEnded } from '../events/presentation';
import ArticleRow from '../magazine/ArticleRow';
import DueCareRow from '../stable/DueCareRow';
import { useDueCare } from '../stable/useStable';
import HomeHeader from './HomeHeader';
import HomeSection, { RowsCard } from './HomeSection';
import Shortcuts from './Shortcuts';

const DUE_ITEM_COUNT = 3;

export default function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const { currentData: home, isError, refetch } = useGetHomeQuery();
  // The stable that the app keeps for reminders also has the care that was recorded offline.
  const dueCare = useDueCare()?.slice(0, DUE_ITEM_COUNT) ?? home?.dueCare;
  useRefetchOnReturn(refetch);

  const status = { hasFailed: isError, onRetry: refetch };
  const openStable = () => navigation.navigate('MyStable');
  return (
    <Screen>
      <ScrollContent
        isFlush
        onRefresh={refetch}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.sm)}
      >
        <HomeHeader />
        <View style={styles.sections}>
          <Shortcuts />
          <OfflineBanner style={styles.banner} />
          <LocationPermissionCard isOneTime />
          <HomeSection
            {...status}
            title={t('home.care.title')}
            action={{ label: t('home.care.action'), onPress: openStable }}
            items={dueCare}
            empty={{
              icon: 'horseshoe',
              title: t('home.care.emptyTitle'),
              subtitle: t('home.care.emptyMessage'),
              onPress: openStable,
            }}
          >
            {(items) => (
              <RowsCard>
                {items.map((item) => (
                  <DueCareRow key={item.id} item={item} hasDivider={item !== items.at(-1)} />
                ))}
              </RowsCard>
            )}
          </HomeSection>
          <HomeSection
            {...status}
            title={t('home.events.title')}
            action={{
              label: t('home.events.action'),
              onPress: () => navigation.navigate('Events'),
            }}
            // A cached response can be days old.
            items={home?.events.filter((event) => !hasEnded(event))}
            empty={{
              icon: 'calendar-outline',
              title: t('events.empty.title'),
              subtitle: t('home.events.emptyMessage'),
            }}
          >
            {(events) => events.map((event) => <EventCard key={event.id} event={event} />)}
          </HomeSection>
          <HomeSection
            {...status}
            title={t('home.articles')}
            action={{ label: t('magazine.seeAll'), onPress: () => navigation.navigate('Magazine') }}
            items={home?.articles}
            empty={{
              icon: 'newspaper-outline',
              title: t('magazine.empty.title'),
              subtitle: t('magazine.empty.message'),
            }}
          >
            {(items) => (
              <RowsCard>
                {items.map((item) => (
                  <ArticleRow key={item.id} article={item} hasDivider={item !== items.at(-1)} />
                ))}
              </RowsCard>
            )}
          </HomeSection>
        </View>
      </ScrollContent>
      {isScrolled && <View style={[styles.statusBar, { height: insets.top }]} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.section, paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  banner: { marginHorizontal: -spacing.gutter },
  statusBar: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: colors.page },
});
