import { openURL } from "expo-linking";

import { Icon, IconSquare, ListRow, RowGroup, SectionTitle, useSnackbar } from "../../components";
import { createContactUrl } from "../../domain/contacts";
import { useExposure } from "../../hooks/useExposure";
import { useTranslation } from "../../i18n";

const CONTACT_KINDS = ["guardian", "phone", "email"];
const ACTION_ICONS = { phone: "call-outline", email: "mail-outline" };

function ContactRow({ contact }) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { kind, label, value } = contact;
  const subtitle = label || t(`students.fields.${kind}`);
  const url = createContactUrl(contact);
  if (!url) return <ListRow title={value} subtitle={subtitle} />;

  return (
    <ListRow
      role="link"
      aria-label={`${t(`students.actions.${kind}`, { value })}, ${subtitle}`}
      title={value}
      subtitle={subtitle}
      trailing={<IconSquare icon={ACTION_ICONS[kind]} size={40} />}
      hasChevron={false}
      onPress={() => openURL(url).catch(() => showSnackbar({ message: t(`students.actionFailed.${kind}`) }))}
    />
  );
}

export function StudentContacts({ student }) {
  const { t } = useTranslation();
  const exposure = useExposure();
  const contacts = CONTACT_KINDS.flatMap((kind) => (student.contacts ?? []).filter((contact) => contact.kind === kind));
  const hiddenFields = [...CONTACT_KINDS, "dateOfBirth"].filter((field) => !exposure[field]);
  const hasExposedKind = CONTACT_KINDS.some((kind) => exposure[kind]);

  return (
    <>
      <SectionTitle>{t("students.contacts")}</SectionTitle>
      <RowGroup>
        {contacts.map((contact, index) => (
          <ContactRow key={index} contact={contact} />
        ))}
        {contacts.length === 0 && hasExposedKind && (
          <ListRow title={t("students.noContacts.title")} subtitle={t("students.noContacts.message")} />
        )}
        {hiddenFields.length > 0 && (
          <ListRow
            title={t("students.notShared")}
            subtitle={hiddenFields.map((field) => t(`students.fields.${field}`)).join(" · ")}
            titleColor="textSecondary"
            trailing={<Icon name="eye-off-outline" color="textSubtle" />}
          />
        )}
      </RowGroup>
    </>
  );
}
