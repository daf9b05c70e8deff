import { LIMITS } from '@superapp/domain/limits.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { normalizePromoCode } from '@superapp/domain/promotions.ts';
import Ticket from 'lucide-react-native/icons/ticket';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useDescribeError } from '../../i18n/describe-error.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useCheckoutTexts } from './texts.ts';
import { usePromoCode } from './use-promo-code.ts';
import type { QuoteResult } from './use-quote.ts';

interface PromoCodeFieldProps extends Pick<QuoteResult, 'quote' | 'promoError'> {
  /** Shows a single row until the user opens the field. */
  isCollapsible?: boolean;
}

export function PromoCodeField({ quote, promoError, isCollapsible }: PromoCodeFieldProps): ReactNode {
  const translate = useCheckoutTexts();
  const translateCommon = useCommonTexts();
  const describeError = useDescribeError();
  const [{ text, isApplied }, setPromoCode] = usePromoCode();
  const [isExpanded, setIsExpanded] = useState(!isCollapsible || text !== '');
  const removeCode = (): void => setPromoCode(undefined);

  function applyCode(): void {
    const code = normalizePromoCode(text);
    setPromoCode({ text: code, isApplied: code !== '' });
  }

  if (isApplied && quote?.promoCode === text) {
    const message = translate('promoApplied', { code: text, amount: formatMoney(quote.discount, quote.currency) });
    return (
      <Notice
        tone="primary"
        icon={Ticket}
        message={message}
        action={{ label: translateCommon('remove'), onPress: removeCode }}
      />
    );
  }
  if (!isExpanded)
    return <ListRow icon={Ticket} title={translate('addPromoCode')} onPress={() => setIsExpanded(true)} />;
  return (
    <TextField
      label={translate('promoCode')}
      value={text}
      onChangeText={(nextText) => setPromoCode({ text: nextText, isApplied: false })}
      onSubmitEditing={applyCode}
      error={promoError ? describeError(promoError) : undefined}
      autoFocus={isCollapsible && text === ''}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={LIMITS.promoCodeLength}
      trailing={
        isApplied ? (
          <IconButton icon={X} variant="plain" label={translate('removePromoCode')} onPress={removeCode} />
        ) : (
          <Button
            variant="link"
            size="small"
            label={translate('apply')}
            isDisabled={!text.trim()}
            onPress={applyCode}
          />
        )
      }
    />
  );
}
