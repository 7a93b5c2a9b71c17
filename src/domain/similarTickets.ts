import {countCodePoints, foldText} from './text';
import {getTicketKeys} from './ticketKeys';
import type {ListedTicket} from './ticketKeys';

export interface SimilarTickets {
  /** Unclosed tickets first, then by the rarity of the shared words. */
  tickets: ListedTicket[];
  /** The most distinctive word of the title, or undefined if it has no word to search for. */
  keyword: string | undefined;
}

const MIN_WORD_LENGTH = 2;

// In a small workspace these words can be as rare as any other, so frequency alone cannot rank them.
const STOP_WORDS = new Set(
  `after all an and are as at be but by can cannot does every for from has have
  in is it my no not of on or the this to too was when with`.split(/\s+/),
);
const STOP_WORD_WEIGHT = 0.001;

// A hyphen or a point inside a word belongs to it, as in "wi-fi" and "10.0.0.1".
const WORD_SEPARATOR = /[\s,;:!?()[\]"“”„/]+|[.-]+(?=\s|$)/;

function splitWords(foldedTitle: string): string[] {
  return foldedTitle.split(WORD_SEPARATOR);
}

function containsWord(ticket: ListedTicket, word: string): boolean {
  const {foldedTitle} = getTicketKeys(ticket);
  // "vpn" matches "OpenVPN", but "at" must not match "battery".
  return (
    foldedTitle.includes(word) &&
    (!STOP_WORDS.has(word) || splitWords(foldedTitle).includes(word))
  );
}

function calculateWeight(
  word: string,
  matchCount: number,
  ticketCount: number,
): number {
  if (STOP_WORDS.has(word)) {
    return STOP_WORD_WEIGHT;
  }
  // Older tickets may contain a word that no cached ticket does, so it still beats a stop word as the keyword.
  return matchCount === 0
    ? 2 * STOP_WORD_WEIGHT
    : Math.log(1 + ticketCount / matchCount);
}

/** Returns the `candidates` whose title contains any word of `title`. */
export function findSimilarTickets(
  candidates: readonly ListedTicket[],
  title: string,
): SimilarTickets {
  const terms = [...new Set(splitWords(foldText(title)))]
    .filter(word => countCodePoints(word) >= MIN_WORD_LENGTH)
    .map(word => {
      const matches = candidates.filter(ticket => containsWord(ticket, word));
      const weight = calculateWeight(word, matches.length, candidates.length);
      return {word, matches, weight};
    })
    .sort((left, right) => right.weight - left.weight);

  const scores = new Map<ListedTicket, number>();
  for (const {matches, weight} of terms) {
    for (const ticket of matches) {
      scores.set(ticket, (scores.get(ticket) ?? 0) + weight);
    }
  }

  const tickets = [...scores]
    .sort(
      ([left, leftScore], [right, rightScore]) =>
        Number(left.status === 'closed') - Number(right.status === 'closed') ||
        rightScore - leftScore ||
        getTicketKeys(right).updatedAtMs - getTicketKeys(left).updatedAtMs,
    )
    .map(([ticket]) => ticket);
  return {tickets, keyword: terms[0]?.word};
}
