import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListParticipantCandidatesQuery } from '../../../api/generated/endpoints';
import type { UserSummary } from '../../../api/generated/endpoints';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Field from '../../../components/form/Field';
import type { BoundFieldProps } from '../../../components/form/Field';
import Icon from '../../../components/Icon';
import SearchField, { useSearchText } from '../../../components/SearchField';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../theme';
import { CANDIDATE_ARGS, useParticipant } from './useParticipant';

const COLLAPSED_COUNT = 8;

interface RiderToggleProps {
  rider: UserSummary | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function RiderToggle({ rider, isSelected, onPress }: RiderToggleProps) {
  const { t } = useTranslation();
  const name = rider?.displayName ?? t('community.participants.unknown');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={name}
      onPress={onPress}
      style={styles.toggle}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <Avatar user={rider ?? null} size={52} />
        {isSelected && (
          <View style={styles.checkMark}>
            <Icon name="checkmark" size={14} />
          </View>
        )}
      </View>
      <Text variant={isSelected ? 'label' : 'metadata'} numberOfLines={2} isCentered>
        {name}
      </Text>
    </Touchable>
  );
}

function SelectedToggle({ riderId, onPress }: { riderId: string; onPress: () => void }) {
  return <RiderToggle rider={useParticipant(riderId)} isSelected onPress={onPress} />;
}

/** The value is a list of user ids, chosen among friends and fellow group members. */
export default function ParticipantsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: BoundFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isExpanded, setIsExpanded] = useState(false);
  const { text, setText, query } = useSearchText();
  const { currentData, error } = useListParticipantCandidatesQuery({ ...CANDIDATE_ARGS, q: query });
  const selectedIds: string[] = field.value ?? [];
  const candidates = currentData?.items ?? [];
  const shownRiders = isExpanded ? candidates : candidates.slice(0, COLLAPSED_COUNT);
  const otherSelectedIds = selectedIds.filter(
    (id) => !shownRiders.some((rider) => rider.id === id),
  );

  const handleToggle = (riderId: string) =>
    field.onChange(
      selectedIds.includes(riderId)
        ? selectedIds.filter((id) => id !== riderId)
        : [...selectedIds, riderId],
    );
  const getEmptyMessage = () => {
    if (currentData) return t(query ? 'community.noResults' : 'community.participants.none');
    return error ? t('community.participants.unavailable') : t('common.loading');
  };

  return (
    <Field
      label={label}
      isOptional
      hint={candidates.length > 0 ? t('community.participants.hint') : getEmptyMessage()}
      error={fieldState.error?.message}
    >
      {isExpanded && (
        <SearchField
          value={text}
          onChange={setText}
          placeholder={t('community.participants.search')}
        />
      )}
      <View role="group" aria-label={label} style={styles.grid}>
        {otherSelectedIds.map((id) => (
          <SelectedToggle key={id} riderId={id} onPress={() => handleToggle(id)} />
        ))}
        {shownRiders.map((rider) => (
          <RiderToggle
            key={rider.id}
            rider={rider}
            isSelected={selectedIds.includes(rider.id)}
            onPress={() => handleToggle(rider.id)}
          />
        ))}
      </View>
      {shownRiders.length < candidates.length && (
        <Button
          isCompact
          variant="link"
          label={t('common.actions.seeAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  toggle: { width: '25%', alignItems: 'center', paddingHorizontal: spacing.xs },
  ring: { padding: 2, borderRadius: radii.round, borderWidth: 3, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.accent },
  checkMark: {
    position: 'absolute',
    bottom: -2,
    end: -2,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
