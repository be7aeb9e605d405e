import type { LucideIcon } from 'lucide-react-native';
import MailIcon from 'lucide-react-native/icons/mail';
import PhoneIcon from 'lucide-react-native/icons/phone';
import { Fragment, type ReactNode } from 'react';

import { useLinks } from '@/components/shared/use-links';
import { Divider, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { Contact } from '@/types/contact';

type ContactLink = { icon: LucideIcon; text: string; label: string; onPress: () => void };

function useContactLinks({ name, phone, email }: Contact): ContactLink[] {
  const { callPhone, sendEmail } = useLinks();
  const links: ContactLink[] = [];
  if (phone)
    links.push({
      icon: PhoneIcon,
      text: phone,
      label: t('contacts.call', { name }),
      onPress: () => callPhone(phone),
    });
  if (email)
    links.push({
      icon: MailIcon,
      text: email,
      label: t('contacts.email', { name }),
      onPress: () => sendEmail(email),
    });
  return links;
}

/** Calls the contact, or writes an email when there is no phone number. */
export function ContactShortcut({ contact }: { contact: Contact }): ReactNode {
  const [link] = useContactLinks(contact);
  return (
    link && (
      <IconButton variant="secondary" icon={link.icon} label={link.label} onPress={link.onPress} />
    )
  );
}

/** The phone number and the email address, each below a divider. */
export function ContactLinkRows({ contact }: { contact: Contact }): ReactNode {
  return useContactLinks(contact).map(({ icon, text, label, onPress }) => (
    <Fragment key={label}>
      <Divider />
      <Touchable
        role="link"
        label={`${label}, ${text}`}
        onPress={onPress}
        className="min-h-12 flex-row items-center gap-[22px] py-2 pl-3"
      >
        <Icon icon={icon} color="primary" size={18} />
        <Text color="primary" className="flex-1">
          {text}
        </Text>
      </Touchable>
    </Fragment>
  ));
}
