export interface TextLimit {
  min: number;
  max: number;
}

export interface DecimalLimit {
  integerDigits: number;
  fractionDigits: number;
}

/** Lengths in code points, keyed by the schema's name in openapi.yaml. */
export const TEXT_LIMITS = {
  AssetName: {min: 2, max: 80},
  CommentBody: {min: 1, max: 5000},
  CostDescription: {min: 1, max: 200},
  EmailAddress: {min: 0, max: 254},
  InventoryNo: {min: 1, max: 64},
  LongText: {min: 0, max: 5000},
  Resolution: {min: 5, max: 5000},
  SearchText: {min: 0, max: 200},
  ShortText: {min: 1, max: 80},
  SiteCode: {min: 1, max: 10},
  TicketTitle: {min: 3, max: 120},
  WorkspaceName: {min: 2, max: 60},
} satisfies Record<string, TextLimit>;

/** Keyed by the schema's name in openapi.yaml. */
export const DECIMAL_LIMITS = {
  Price: {integerDigits: 9, fractionDigits: 2},
  Quantity: {integerDigits: 6, fractionDigits: 3},
} satisfies Record<string, DecimalLimit>;
