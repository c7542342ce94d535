export const CHAT_TEXTS = {
  rig: {
    title: 'Rig assistant',
    introduction: 'Ask about pedal order, power, noise or what to try next.',
    listTitle: 'Rig chats',
    emptyList: 'Open a board and ask the assistant. Your chats are kept here.',
  },
  doctor: {
    title: 'Guitar doctor',
    introduction:
      'Describe the problem: which strings, which frets, and since when.',
    listTitle: 'Doctor chats',
    emptyList: 'Ask the doctor from the Bench. Your chats are kept here.',
  },
};

export const PRIVACY_HELP =
  'Only this chat, its attachment and a random install number leave your phone, and only when you press Send or Retry. Replies come from an AI and can be wrong, so check before you buy, adjust or power anything.';
