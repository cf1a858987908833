export const smartEntry = {
  modes: {
    label: 'Way of entering',
    manual: 'Manual',
    smart: 'Smart',
  },
  text: {
    label: 'Describe your transactions',
    placeholder:
      'Type what you spent or earned, or hold the microphone and say it.',
    empty: 'Type or say at least one transaction first.',
    tooLong: 'Shorten this to {{characterCount}} characters. Nothing was cut.',
  },
  parse: 'Parse',
  examples: {
    title: 'Try one of these',
    several: 'Coffee 3.50, groceries 42, salary 4000',
    currency: 'Taxi £18 yesterday',
    recurring: 'Gym 49 a month',
  },
  progress: {
    transcribing: 'Writing it down…',
    parsing: 'Finding transactions…',
  },
  noEntries:
    'No transactions found in this text. Say what each one was for and its amount.',
  rejected: {
    named:
      '“{{note}}” was left out: its {{field}} couldn’t be used. Reword it, or add it under Manual.',
    unnamed:
      'One entry was left out: its {{field}} couldn’t be used. Reword it, or add it under Manual.',
    fields: {
      type: 'type',
      amount: 'amount',
      currency: 'currency',
      date: 'date',
      recurrence: 'schedule',
    },
  },
  drafts: {
    title_one: '{{count, integer}} draft',
    title_other: '{{count, integer}} drafts',
    hint: 'Tap one to edit it',
    remove: 'Remove {{name}}',
    removed: 'Draft removed',
    edit: 'Edit draft',
    update: 'Update draft',
  },
  replace: {
    title: 'Replace your drafts?',
    message: 'Parsing again undoes the changes you made to them.',
    confirm: 'Replace',
  },
  save: {
    action: 'Save all',
    note: 'Nothing is saved until you confirm.',
    textChanged: 'The text has changed. Parse it to update the drafts.',
    done_one: '{{count, integer}} transaction saved',
    done_other: '{{count, integer}} transactions saved',
  },
  voice: {
    record: 'Record by voice',
    stop: 'Stop recording',
    listening: 'Listening…',
    holdHint: 'Let go to finish · slide away to cancel',
    cancelHint: 'Let go to cancel',
    tapHint: 'Tap the microphone again to finish',
    openSettings: 'Open Settings',
    errors: {
      denied:
        'Dotworth isn’t allowed to use the microphone. You can still type.',
      tooShort: 'Keep holding the microphone while you speak, then let go.',
      tooShortTap:
        'That was too short. Tap the microphone, speak, then tap it again.',
      silent:
        'Nothing could be heard. Speak closer to the phone and try again.',
      interrupted:
        'The recording was interrupted, and nothing was sent. Try again.',
    },
  },
};
