import type { Vendor } from '@coffee-cart/core/contracts/vendors';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { toast } from '../../components/overlays/toast';
import { Row } from '../../components/Row';
import { openLink } from '../../device/links';

/** An extension follows a comma, which the dialer takes as a pause. */
const dialable = (phone: string): string =>
  phone
    .replace(/(\+\d+\D*)\(0\)/, '$1')
    .replace(/\s*(?:ext\.?|x)\s*(?=\d)/i, ',')
    .replace(/[^\d+,]/g, '');

// Encoded, so that an address cannot add headers to the message.
const mailable = (email: string): string =>
  encodeURIComponent(email).replace('%40', '@');

function launch(url: string, missing: string): void {
  openLink(url).catch(() => toast(missing, { tone: 'warning' }));
}

export function ContactButtons({
  contact: { name, phone, email },
}: {
  contact: Pick<Vendor, 'name' | 'phone' | 'email'>;
}): ReactElement {
  return (
    <Row>
      {phone ? (
        <IconButton
          icon={Phone}
          variant="tinted"
          label={`Call ${name}`}
          onPress={() =>
            launch(
              `tel:${dialable(phone)}`,
              `This device cannot call ${phone}.`,
            )
          }
        />
      ) : null}
      {email ? (
        <IconButton
          icon={Mail}
          variant="tinted"
          label={`E-mail ${name}`}
          onPress={() =>
            launch(
              `mailto:${mailable(email)}`,
              `No mail app can write to ${email}.`,
            )
          }
        />
      ) : null}
    </Row>
  );
}
