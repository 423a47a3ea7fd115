// What every back-office command shares: its flags, its connection and its two forms of output.
import { referenceOf, serialOfReference } from '@beneficiary/rules';
import { InvalidArgumentError, Option } from 'commander';
import { isUuid } from '../shared/uuid.js';
import { Refusal, createOperatorClient } from './operatorClient.js';
import { printJson } from './output.js';
import { runningDemos } from './runningDemo.js';

function parseUrl(text) {
  if (!/^https?:\/\//.test(text) || !URL.canParse(text)) {
    throw new InvalidArgumentError('Write it like https://refunds.example.org');
  }
  return text.replace(/(\/api)?\/*$/, '');
}

export function parseId(text) {
  if (!isUuid(text.trim())) throw new InvalidArgumentError('Give the whole id, as `list` shows it.');
  return text.trim().toLowerCase();
}

/** A request's id, or its reference as the server writes it. */
export function parseRefundId(text) {
  if (isUuid(text.trim())) return parseId(text);
  const serial = serialOfReference(text);
  if (serial === null) {
    throw new InvalidArgumentError(
      'Check its digits. Give a reference, as `refunds list` shows it, or a whole id.',
    );
  }
  return referenceOf(serial);
}

/** Parses an option that takes several values, or is given several times. */
export const collecting =
  (parse) =>
  (text, earlier = []) => [...earlier, parse(text)];

export function parseCount(text) {
  if (!/^[1-9]\d{0,8}$/.test(text.trim())) throw new InvalidArgumentError('Give a whole number above 0.');
  return Number(text);
}

const sameServer = (first, second) =>
  first.replace('//localhost', '//127.0.0.1') === second.replace('//localhost', '//127.0.0.1');

/** A demo's token is only ever sent to that demo. */
function findServer({ url, token }) {
  if (url && token) return { url, token };
  const demos = runningDemos().filter((demo) => !url || sameServer(demo.url, url));
  if (demos.length === 1) return { url: demos[0].url, token: token ?? demos[0].token };
  if (demos.length > 1) {
    throw new Error(
      `Several demos are running. Choose one with --url: ${demos.map((demo) => demo.url).join(', ')}`,
    );
  }
  throw new Error(
    url
      ? 'Give your operator token with --token or BENEFICIARY_TOKEN.'
      : 'No demo is running. Give the server with --url and --token, or BENEFICIARY_URL and BENEFICIARY_TOKEN.',
  );
}

/**
 * Completes a commander command. `run(client, ...arguments, options)` resolves to the result, which is printed as
 * JSON with --json, and otherwise by `print(result, options)`.
 */
export function operatorAction(command, { run, print }) {
  return command
    .addOption(new Option('--url <url>', "the backend's address").env('BENEFICIARY_URL').argParser(parseUrl))
    .addOption(new Option('--token <token>', 'your operator token').env('BENEFICIARY_TOKEN'))
    .option('--json', 'print JSON')
    .action(async () => {
      const options = command.opts();
      try {
        const result = await run(
          createOperatorClient(findServer(options)),
          ...command.processedArgs,
          options,
        );
        if (options.json) printJson(result);
        else print(result, options);
      } catch (error) {
        if (options.json && error instanceof Refusal) printJson(error.problem);
        throw error;
      }
    });
}
