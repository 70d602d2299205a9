import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, MapCard, TextField} from '../../components';
import {LocationStatusNotice} from '../../components/feedback/LocationStatusNotice';
import {hasPin} from '../../domain/client';
import {formatCoordinate, parseCoordinate} from '../../domain/coordinateText';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useFormatters} from '../../hooks/useFormatters';
import {useFormField} from '../../hooks/useFormField';
import {useLiveFix} from '../../hooks/useLiveFix';
import {selectActiveClients} from '../../store/selectors/client';

/** Its value is the pin as text, which a map tap or the current position fills in. */
export function PinField({name, isOptional}) {
  const {t} = useTranslation('clients');
  const {colors} = useAppTheme();
  const {formatDistance} = useFormatters();
  const {value, setValue} = useFormField(name);
  const clients = useSelector(selectActiveClients);
  const pin = parseCoordinate(value);
  // Without a pin, the map starts on the area that the company serves.
  const [fitCoordinates, setFitCoordinates] = useState(() =>
    pin ? [pin] : clients.filter(hasPin),
  );
  const [usedFix, setUsedFix] = useState(null);
  const isFromFix = usedFix && value === formatCoordinate(usedFix);

  // A tap doesn't come through here, because it must keep the user's zoom.
  function changeTextAndFitMap(text) {
    const coordinate = parseCoordinate(text);
    setValue(text);
    if (coordinate) {
      setFitCoordinates([coordinate]);
    }
  }

  function applyFix(fix) {
    setUsedFix(fix);
    changeTextAndFitMap(formatCoordinate(fix));
  }

  const marker = {
    id: 'pin',
    ...pin,
    label: '●',
    color: colors.primary,
    accessibilityLabel: t('form.pinMarker'),
  };
  return (
    <>
      <TextField
        name={name}
        label={t('fields.pin')}
        placeholder={t('form.pinPlaceholder')}
        hint={
          isFromFix
            ? t('form.pinAccuracy', {
                accuracy: formatDistance(usedFix.accuracyM),
              })
            : t('form.pinHint')
        }
        autoCapitalize="none"
        autoCorrect={false}
        isOptional={isOptional}
        onChangeText={changeTextAndFitMap}
      />
      <MapCard
        isInteractive
        markers={pin ? [marker] : []}
        fitCoordinates={fitCoordinates}
        onPress={coordinate => setValue(formatCoordinate(coordinate))}
      />
      {/* The key cancels a pending request when the pin is placed another way. */}
      <CurrentPositionButton key={value} onFix={applyFix} />
    </>
  );
}

/** Reads the location only from the press until the first fix. */
function CurrentPositionButton({onFix}) {
  const {t} = useTranslation('clients');
  const [isRequested, setIsRequested] = useState(false);
  const {fix, status, retry} = useLiveFix({isEnabled: isRequested});
  const deliverFix = useEffectEvent(onFix);

  useEffect(() => {
    if (fix) {
      setIsRequested(false);
      deliverFix(fix);
    }
  }, [fix]);

  return (
    <>
      <Button
        variant="outline"
        isCompact
        icon="crosshairs-gps"
        label={t('form.usePosition')}
        isLoading={isRequested && status === 'locating'}
        onPress={isRequested ? retry : () => setIsRequested(true)}
      />
      <LocationStatusNotice status={status} onRetry={retry} />
    </>
  );
}
