import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useConfirmation,
  type ConfirmationRequest,
} from '../../store/confirmation';
import { foldText } from '../../utils/text';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

function RequestDialog({
  request,
}: {
  request: ConfirmationRequest;
}): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<boolean | null>(null);
  const [typedText, setTypedText] = useState('');
  const {
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
    requiredText,
  } = request;

  function resolveRequest(): void {
    useConfirmation.setState({ request: null });
    request.resolve(answer === true);
  }

  return (
    <Sheet
      isVisible={answer === null}
      title={title}
      onClose={() => setAnswer(false)}
      onHidden={resolveRequest}
    >
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      {requiredText ? (
        <TextField
          label={t('common.typeToConfirm', { text: requiredText })}
          value={typedText}
          onChangeText={setTypedText}
          autoCorrect={false}
          autoCapitalize="none"
        />
      ) : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={foldText(typedText) !== foldText(requiredText ?? '')}
        onPress={() => setAnswer(true)}
      />
      <Button
        label={cancelLabel ?? t('common.actions.cancel')}
        variant="secondary"
        onPress={() => setAnswer(false)}
      />
    </Sheet>
  );
}

/** Presents the requests of `requestConfirmation`. */
export function ConfirmationDialog(): ReactElement | null {
  const request = useConfirmation(state => state.request);
  return request && <RequestDialog key={request.title} request={request} />;
}
