import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { useRenameMutation } from '@/hooks/mutations/use-profile-mutations';
import { profileStrings } from '@/i18n/account';
import { describeError } from '@/lib/account/describe-error';
import { nameFormSchema } from '@/lib/account/form-schemas';

import { FormField } from './form-field';

type Props = { userId: string; initialName: string; submitLabel: string; onSaved(): void };

export function NameForm({ userId, initialName, submitLabel, onSaved }: Props) {
  const rename = useRenameMutation(userId);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: initialName },
  });
  const submit = handleSubmit(({ displayName }) =>
    rename.mutate(displayName, {
      onSuccess: onSaved,
      onError: (error) => setError('displayName', { message: describeError(error) }),
    }),
  );

  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label={profileStrings.displayName}
        hint={profileStrings.displayNameHint}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button label={submitLabel} isBusy={rename.isPending} onPress={() => submit()} />
    </>
  );
}
