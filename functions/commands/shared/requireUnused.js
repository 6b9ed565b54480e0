import { DomainError } from '../../domain/errors.js';
import { formatCount } from '../../domain/text.js';

const EXAMPLE_COUNT = 3;

function describeUsers(documents, noun) {
  const names = documents
    .slice(0, EXAMPLE_COUNT)
    .map((document) => document.name ?? document.title)
    .filter(Boolean);
  const amount =
    documents.length > EXAMPLE_COUNT
      ? `more than ${formatCount(EXAMPLE_COUNT, noun)}`
      : formatCount(documents.length, noun);
  return names.length > 0 ? `${amount} (${names.join(', ')})` : amount;
}

/** Throws, naming them, if documents match any of `usages`: `{ collection, filters, noun }`. */
export async function requireUnused(context, recordName, usages) {
  const descriptions = [];
  for (const { collection, filters, noun } of usages) {
    const documents = await context.listDocuments(collection, filters, { limit: EXAMPLE_COUNT + 1 });
    if (documents.length > 0) descriptions.push(describeUsers(documents, noun));
  }
  if (descriptions.length > 0) {
    throw new DomainError(
      'in-use',
      `${recordName} cannot be deleted: it is used by ${descriptions.join(' and ')}`,
    );
  }
}
