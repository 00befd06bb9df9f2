import type { Customer } from '../../../shared/domain/entities/customer';
import { compareStrings } from '../../../shared/domain/ordering';
import {
  createSearchMatcher,
  formatAddressLine,
  normalizeSearchText,
} from '../../../shared/domain/text';

export interface SearchableCustomer {
  customer: Customer;
  searchText: string;
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Returns the customers by name, each with the text that a search reads. */
export function indexCustomers(customers: readonly Customer[]): SearchableCustomer[] {
  return customers
    .map(customer => {
      const { name, billingAddress, email, phone } = customer;
      const text = [name, billingAddress, email, phone, extractDigits(phone)].join(' ');
      return { customer, searchText: normalizeSearchText(text) };
    })
    .sort((left, right) => compareStrings(left.searchText, right.searchText));
}

/** A query in the form of a phone number also matches that number in any other punctuation. */
function createCustomerMatcher(query: string): (searchText: string) => boolean {
  const matchesWords = createSearchMatcher(query);
  const digits = /^[\d\s()+./-]+$/.test(query) ? extractDigits(query) : '';
  return searchText => matchesWords(searchText) || (digits !== '' && searchText.includes(digits));
}

export function searchCustomers(
  entries: readonly SearchableCustomer[],
  query: string,
  isArchived: boolean,
): Customer[] {
  const matchesQuery = createCustomerMatcher(query);
  return entries
    .filter(
      ({ customer, searchText }) => customer.archived === isArchived && matchesQuery(searchText),
    )
    .map(entry => entry.customer);
}

export function describeCustomer({ billingAddress, phone, email }: Customer): string {
  return formatAddressLine(billingAddress) || phone || email;
}
