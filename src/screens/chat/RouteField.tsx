import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { RouteSummary } from '../../api/generated/endpoints';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Field from '../../components/form/Field';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { useOverlay } from '../../components/overlays/OverlayHost';
import RouteRow from '../routes/RouteRow';
import { useRoute } from '../routes/useRoute';
import RoutePickerSheet from './RoutePickerSheet';

interface RouteFieldProps {
  routeId: string | null | undefined;
  onChange: (routeId: string | null) => void;
}

export default function RouteField({ routeId, onChange }: RouteFieldProps) {
  const { t } = useTranslation();
  const showOverlay = useOverlay();
  const [picked, setPicked] = useState<RouteSummary>();
  // A proposal that is being corrected holds only its route's id.
  const { currentData } = useRoute(routeId && !picked ? routeId : undefined);
  const route = routeId ? (picked ?? currentData) : undefined;

  const handlePick = async () => {
    Keyboard.dismiss();
    const chosen = await showOverlay<RouteSummary>((close) => <RoutePickerSheet onClose={close} />);
    if (!chosen) return;
    setPicked(chosen);
    onChange(chosen.id);
  };

  const rowProps = {
    hasDivider: false,
    onPress: handlePick,
    trailing: (
      <IconButton icon="close" label={t('chat.form.removeRoute')} onPress={() => onChange(null)} />
    ),
  };
  return (
    <Field isOptional label={t('chat.form.route')}>
      {routeId ? (
        <Card>
          {route ? (
            <RouteRow route={route} {...rowProps} />
          ) : (
            <ListRow title={t('chat.form.route')} {...rowProps} />
          )}
        </Card>
      ) : (
        <Button
          variant="outline"
          icon="map-outline"
          label={t('chat.form.chooseRoute')}
          onPress={handlePick}
        />
      )}
      {route && route.visibility !== 'public' && (
        <Notice
          icon="lock-closed-outline"
          title={t('chat.form.restrictedTitle')}
          message={t('chat.form.restrictedMessage')}
        />
      )}
    </Field>
  );
}
