import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { formatBoardSummary } from '../../model/boardSummary';
import { AiClientError } from '../../services/AiClient';
import { createHttpAiClient } from '../../services/chat/httpAiClient';
import { buildChatMessage, RIG_THREAD } from '../support/chatRecords';
import { createBoardRecords, GIG_BOARD } from '../support/pedals';
import {
  failDatabaseWrites,
  fillField,
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
} from '../support/renderApp';

const RECORDS = createBoardRecords(['tuner', 'drive']);
const QUESTION = 'Why does it hum?';

async function openBoard(options = {}) {
  const app = await renderApp({ records: RECORDS, ...options });
  await openTab('Rig');
  await pressButton(/^Gig board/);
  return app;
}

async function typeQuestion(options = {}) {
  const app = await openBoard(options);
  await pressButton('Ask assistant');
  await fillField('Message', QUESTION);
  return { ...app, sendMock: app.services.aiClient.send };
}

async function pressButtonTwice(name: string) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

describe('sending', () => {
  test('posts only the install id, kind, message and board summary', async () => {
    const installId = '3f0c1c52-6f0e-4d0b-9a55-0d6f1f1f7a10';
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(new Response('{"text":"Reply"}'));
    await typeQuestion({
      settings: { installId },
      services: { aiClient: createHttpAiClient('https://backend.invalid') },
    });
    await pressButton('Send');
    expect(
      fetchSpy.mock.calls.map(([, init]) => JSON.parse(String(init?.body))),
    ).toEqual([
      {
        installId,
        kind: 'rig',
        messages: [{ role: 'user', text: QUESTION }],
        attachment: {
          type: 'board',
          text: formatBoardSummary(GIG_BOARD, RECORDS.pedals),
        },
      },
    ]);
    fetchSpy.mockRestore();
  });

  test.each(['Rig profile', 'Budget version', 'Dream version'])(
    '%s shows its text and attachment without sending',
    async label => {
      const { services } = await openBoard();
      await pressButton(label);
      expect(screen.getByLabelText('Message').props.value).toContain(
        label.toLowerCase(),
      );
      expect(screen.getByText(/^Pedalboard: Gig board/)).toBeOnTheScreen();
      expect(services.aiClient.send).not.toHaveBeenCalled();
    },
  );

  test('a double tap on Send sends once', async () => {
    const { sendMock } = await typeQuestion();
    await pressButtonTwice('Send');
    expect(sendMock).toHaveBeenCalledTimes(1);
  });

  test('an oversized message is refused without truncating it', async () => {
    await typeQuestion();
    await fillField('Message', 'a'.repeat(4002));
    expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a message that cannot be stored stays in the field and is not sent', async () => {
    const { services, sendMock } = await typeQuestion();
    await failDatabaseWrites(services);
    await pressButton('Send');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(QUESTION);
    expect(sendMock).not.toHaveBeenCalled();
  });

  test('a thread reopened during its request is pending, then shows the reply', async () => {
    const { sendMock } = await typeQuestion();
    let resolveReply: (text: string) => void;
    sendMock.mockReturnValue(new Promise(resolve => (resolveReply = resolve)));
    for (const name of [
      'Send',
      'Back',
      'Back',
      'Rig chats',
      /^Why does it hum/,
    ]) {
      await pressButton(name);
    }
    expect(screen.getByText('Waiting for a reply…')).toBeOnTheScreen();
    await act(async () => resolveReply('Late reply'));
    await flushUpdates();
    expect(screen.getByText('Late reply')).toBeOnTheScreen();
  });
});

describe('failure', () => {
  async function sendWithTimeout() {
    const app = await typeQuestion();
    app.sendMock.mockRejectedValueOnce(new AiClientError('timeout', 'Timeout'));
    await pressButton('Send');
    return app;
  }

  test('keeps the message as failed and shows the cause', async () => {
    const { database } = await sendWithTimeout();
    expect(
      screen.getByText('There was no reply within 30 seconds.'),
    ).toBeOnTheScreen();
    expect(await database.chatMessages.list()).toMatchObject([
      { text: QUESTION, status: 'failed' },
    ]);
  });

  test('a double tap on Retry repeats the request once', async () => {
    const { sendMock } = await sendWithTimeout();
    const [firstCall] = sendMock.mock.calls;
    await pressButtonTwice('Retry');
    expect(sendMock.mock.calls).toEqual([firstCall, firstCall]);
    expect(screen.getByText('Test reply')).toBeOnTheScreen();
  });

  test('neither Retry nor Send makes a request after going offline', async () => {
    const { services, sendMock } = await sendWithTimeout();
    act(() => services.connectivity.setOnline(false));
    await fillField('Message', 'Hello?');
    await pressButton(/^Retry/);
    await pressButton('Send');
    expect(sendMock).toHaveBeenCalledTimes(1);
  });
});

describe('availability', () => {
  test('every AI button shows "Needs a connection" while offline', async () => {
    const { services } = await openBoard();
    act(() => services.connectivity.setOnline(false));
    expect(
      screen.getAllByRole('button', { name: /Needs a connection$/ }),
    ).toHaveLength(4);
  });

  test('being offline takes precedence over having no backend', async () => {
    const { services } = await openBoard({
      services: { aiClient: createHttpAiClient(null) },
    });
    act(() => services.connectivity.setOnline(false));
    expect(
      screen.getByLabelText('Ask assistant, Needs a connection'),
    ).toBeOnTheScreen();
  });

  test.each([
    [
      'aiEnabled is false',
      { settings: { aiEnabled: false } },
      /^Ask assistant.*Needs a connection.*AI is off in Settings$/,
    ],
    [
      'aiEnabled is false and there is no backend',
      {
        settings: { aiEnabled: false },
        services: { aiClient: createHttpAiClient(null) },
      },
      /^Ask assistant.*Needs a connection.*AI is off in Settings$/,
    ],
    [
      'there is no backend',
      { services: { aiClient: createHttpAiClient(null) } },
      /^Ask assistant.*Not in this version$/,
    ],
  ])(
    'the button states the cause and opens no chat when %s',
    async (_, options, expectedName) => {
      await openBoard(options);
      await pressButton(expectedName);
      expect(screen.queryByLabelText('Message')).toBeNull();
    },
  );
});

test('a long thread opens at its newest reply and loads older pages on demand', async () => {
  const chatMessages = Array.from({ length: 60 }, (_, index) =>
    buildChatMessage(index, `Message ${index}`),
  );
  await renderApp({ records: { chatThreads: [RIG_THREAD], chatMessages } });
  await openTab('Rig');
  await pressButton('Rig chats');
  await pressButton(/^Message 0/);
  const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
  expect(getList().props.data).toEqual(chatMessages.slice(10).reverse());

  fireEvent(getList(), 'endReached');
  await flushUpdates();
  expect(getList().props.data).toHaveLength(60);
});

test('deleting a thread removes its messages', async () => {
  const { database } = await typeQuestion();
  for (const name of ['Send', 'Delete chat', 'Delete', 'Back', 'Rig chats']) {
    await pressButton(name);
  }
  expect(screen.getByText('No chats yet')).toBeOnTheScreen();
  expect(await database.chatMessages.count()).toBe(0);
});

test('leaving with unsent text asks for confirmation', async () => {
  await typeQuestion();
  await pressButton('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
