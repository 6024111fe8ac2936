import { useRef, useState } from 'react';

import { countCharacters } from '@/ui/characters';

import { ApiError, type FieldErrorCode, hasCode } from './api';
import { loadValidators } from './api/transport';
import type { Bounds } from './api/validate';
import { useDraft } from './drafts';
import { describeError, describeFieldError } from './i18n/errors';
import { refreshScreen } from './queries';

type Limits = Partial<Record<string, Bounds>>;
type FieldErrors = Partial<Record<string, FieldErrorCode>>;
type TextField<Values> = { [Name in keyof Values]: Values[Name] extends string ? Name : never }[keyof Values] & string;

interface FormOptions<Values> {
  initial: Values;
  /** The generated limits of the request, such as `limits.SignUpInput`. Text fields are checked before sending. */
  limits?: Limits;
  /** Keeps the values on disk under this name until they are sent. Never for passwords. */
  draft?: string;
  /** Throw an ApiError to show it by its fields, or above the button. */
  submit: (values: Values) => Promise<unknown>;
  /** Runs once the screen shows what was sent. */
  onShown?: () => void;
  /** True while a value is still on its way, and sending would leave it behind. */
  isWaiting?: boolean;
}

const isPassword = (name: string) => /password$/i.test(name);

async function checkLengths(values: object, limits: Limits) {
  const { brokenBound } = await loadValidators();
  const fields: ApiError['fields'] = [];
  for (const [field, value] of Object.entries(values)) {
    const bounds = limits[field];
    if (!bounds || typeof value !== 'string') continue;
    const length = countCharacters(value, { trim: !isPassword(field) });
    const broken = brokenBound(length, bounds);
    if (broken) fields.push({ field, code: broken === 'max' ? 'too_long' : length ? 'too_short' : 'required' });
  }
  if (fields.length > 0) throw new ApiError({ code: 'invalid', fields });
}

/** A form's values, errors and sending. A failure loses nothing. */
export function useForm<Values extends object>({
  initial,
  limits = {},
  draft: draftName,
  submit,
  onShown,
  isWaiting = false,
}: FormOptions<Values>) {
  const draft = useDraft<Values>(draftName);
  const values = { ...initial, ...draft.value };
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const [failure, setFailure] = useState<unknown>();
  const [isSending, setIsSending] = useState(false);
  // Enter pressed twice arrives before the state has changed.
  const isInFlight = useRef(false);

  function set<Name extends keyof Values & string>(name: Name, value: Values[Name]) {
    draft.update((current) => ({ ...initial, ...current, [name]: value }));
    setFieldErrors((errors) =>
      Object.fromEntries(Object.entries(errors).filter(([path]) => path.split('.')[0] !== name)),
    );
    setFailure(undefined);
  }

  /** The error of a field, or of a nested one such as `questions.2.prompt`. */
  function errorOf(path: string, bounds = limits[path]) {
    const code = fieldErrors[path];
    return code && describeFieldError(code, bounds);
  }

  async function run() {
    if (isInFlight.current || isWaiting) return;
    isInFlight.current = true;
    setIsSending(true);
    setFailure(undefined);
    setFieldErrors({});
    try {
      await checkLengths(values, limits);
      await submit(values);
      // What was sent stays on screen until the refresh, but must not come back as a draft after a restart.
      draft.forgetSaved();
      await refreshScreen();
      draft.discard();
      onShown?.();
    } catch (error) {
      // The other person's version is then at hand, to compare with or to go back to.
      if (hasCode(error, 'edited_meanwhile')) await refreshScreen();
      if (error instanceof ApiError)
        setFieldErrors(Object.fromEntries(error.fields.map(({ field, code }) => [field, code])));
      setFailure(error);
    } finally {
      isInFlight.current = false;
      setIsSending(false);
    }
  }

  const send = () => void run();

  return {
    values,
    set,
    errorOf,
    send,
    isSending,
    isWaiting,
    failure,
    error: failure ? describeError(failure) : undefined,
    isChanged: draft.value !== undefined,
    discard: draft.discard,
    /** Props for a `Field`. */
    field: (name: TextField<Values>) => ({
      value: values[name] as string,
      onChangeText: (text: string) => set(name, text as Values[typeof name]),
      error: errorOf(name),
      limit: isPassword(name) ? undefined : limits[name]?.max,
      onSubmit: send,
      // Sending ends by dropping the draft, which would take along whatever was typed meanwhile.
      readOnly: isSending,
    }),
  };
}
