import type { CartEvent, Pin } from '@coffee-cart/core/contracts/events';
import { DOUBT_KM } from '@coffee-cart/core/places';
import type { ReactElement } from 'react';
import { useIsOwner } from '../../auth/account';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { PinMap } from '../../device/PinMap';

const CREDITS = {
  towns: 'Places: GeoNames, CC BY 4.0',
  streets: '© OpenStreetMap contributors',
};

function pinOf({
  lat,
  lng,
  precision,
  place,
  landmarks,
}: CartEvent): Pin | null {
  return lat === null || lng === null || precision === null
    ? null
    : { lat, lng, precision, place, landmarks };
}

function describePin({ lat, lng, precision, place }: Pin): string {
  if (DOUBT_KM[precision] > 0) return `Approximate: ${place}`;
  return place ?? `Exact spot: ${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function PlaceCard({ event }: { event: CartEvent }): ReactElement {
  const pin = pinOf(event);
  const isOwner = useIsOwner();
  const advice = isOwner
    ? ' Add the town with its state or country, or paste coordinates.'
    : '';
  return (
    <Card title="Where">
      {event.address !== '' && <Text selectable>{event.address}</Text>}
      {pin ? (
        <>
          <PinMap pin={pin} label={`Map. ${describePin(pin)}`} />
          <Stack gap="none">
            <Text variant="label" selectable>
              {describePin(pin)}
            </Text>
            <Text variant="caption" tone="muted">
              {pin.precision === 'street'
                ? `${CREDITS.streets} · ${CREDITS.towns}`
                : CREDITS.towns}
            </Text>
          </Stack>
        </>
      ) : (
        <Text
          variant="small"
          tone="muted"
        >{`No pin: this address was not found on the map.${advice}`}</Text>
      )}
    </Card>
  );
}
