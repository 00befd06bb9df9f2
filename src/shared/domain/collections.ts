import type { z } from 'zod';
import { businessSchema, type Business } from './entities/business';
import { clauseSchema, type TermsClause } from './entities/clause';
import { customerSchema, type Customer } from './entities/customer';
import { documentSchema, type Document } from './entities/document';
import { paymentSchema, type Payment } from './entities/payment';
import { presetSchema, type Preset } from './entities/preset';
import { ratesSchema, type Rates } from './entities/rates';

/** The record type of each collection. All collections are stored and backed up. */
export interface Records {
  business: Business;
  rates: Rates;
  customers: Customer;
  presets: Preset;
  clauses: TermsClause;
  documents: Document;
  payments: Payment;
}

export type CollectionName = keyof Records;

export type Collections = { [Name in CollectionName]: readonly Records[Name][] };

export const COLLECTION_SCHEMAS: { [Name in CollectionName]: z.ZodType<Records[Name]> } = {
  business: businessSchema,
  rates: ratesSchema,
  customers: customerSchema,
  presets: presetSchema,
  clauses: clauseSchema,
  documents: documentSchema,
  payments: paymentSchema,
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];
