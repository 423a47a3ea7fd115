import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useFieldScrolling } from '../../../shared/hooks/useFieldScrolling';
import { useCanSend } from '../../../shared/hooks/useSession';
import { buzzSuccess } from '../../../shared/services/device/haptics';
import { useContactForm } from '../hooks/useContactForm';
import { ContactFields } from './ContactFields';

export function ContactForm({ member }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const canSend = useCanSend();
  const form = useContactForm(member);
  const { scrollRef, fieldRef, scrollToField } = useFieldScrolling();
  const [wayOut, setWayOut] = useState(null);
  const [askingAboutIban, askAboutIban] = useState(false);

  usePreventRemove(form.unsent, ({ data }) => setWayOut(data.action));
  useEffect(() => {
    if (!form.saved) return;
    buzzSuccess();
    navigation.goBack();
  }, [form.saved, navigation]);

  function save() {
    const faultyField = form.checkAll();
    if (faultyField) scrollToField(faultyField);
    else if (form.removesHoldersIban) askAboutIban(true);
    else form.send();
  }
  function removeIban() {
    askAboutIban(false);
    form.send();
  }
  function discard() {
    form.discard();
    navigation.dispatch(wayOut);
  }
  const footer = (
    <>
      {form.failure && <Notice tone="error" text={errorText(form.failure)} />}
      <Button label={t('profile.save')} busy={form.saving} disabled={!canSend} onPress={save} />
    </>
  );

  return (
    <Screen
      back
      title={t('screens.EditContact')}
      subtitle={member.fullName}
      footer={footer}
      scrollRef={scrollRef}
    >
      <Notice text={t(member.contact.pending ? 'profile.replacesPending' : 'profile.checkedFirst')} />
      <ContactFields form={form} fieldRef={fieldRef} />
      {askingAboutIban && (
        <ConfirmDialog
          title={t('profile.removeIbanTitle')}
          text={t('profile.removeIbanText')}
          confirmLabel={t('profile.removeIban')}
          cancelLabel={t('profile.keepEditing')}
          onConfirm={removeIban}
          onCancel={() => askAboutIban(false)}
        />
      )}
      {wayOut && (
        <ConfirmDialog
          title={t('profile.discardTitle')}
          text={t('profile.discardText')}
          confirmLabel={t('profile.discard')}
          cancelLabel={t('profile.keepEditing')}
          onConfirm={discard}
          onCancel={() => setWayOut(null)}
        />
      )}
    </Screen>
  );
}
