import fc from 'fast-check';
import {
  MAX_REPLY_LENGTH,
  MAX_USER_TEXT_LENGTH,
  selectRecentMessages,
  type RequestMessage,
} from '../../../model/chatRequest';

function createMessageArbitrary(role: RequestMessage['role'], max: number) {
  return fc
    .integer({ min: 1, max })
    .map(length => ({ role, text: 'a'.repeat(length) }));
}

function assertForThreads(assertThread: (messages: RequestMessage[]) => void) {
  const question = createMessageArbitrary('user', MAX_USER_TEXT_LENGTH);
  const reply = createMessageArbitrary('assistant', MAX_REPLY_LENGTH);
  fc.assert(
    fc.property(fc.array(fc.tuple(question, reply)), question, (turns, last) =>
      assertThread([...turns.flat(), last]),
    ),
    { seed: 7 },
  );
}

test('selects a suffix that starts with a user message', () => {
  assertForThreads(messages => {
    const recent = selectRecentMessages(messages);
    expect(recent).toEqual(messages.slice(-recent.length));
    expect(recent[0].role).toBe('user');
  });
});

test('selects at most 24,000 characters', () => {
  assertForThreads(messages => {
    const texts = selectRecentMessages(messages).map(message => message.text);
    expect(texts.join('').length).toBeLessThanOrEqual(24_000);
  });
});

test('always includes the previous turn', () => {
  assertForThreads(messages => {
    expect(selectRecentMessages(messages).slice(-3)).toEqual(
      messages.slice(-3),
    );
  });
});
