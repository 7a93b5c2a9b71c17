import type {components} from './schema';

/** Every schema of the OpenAPI file, by name. */
export type Schemas = components['schemas'];

export type Asset = Schemas['Asset'];
export type AssetStatus = Schemas['AssetStatus'];
export type Category = Schemas['Category'];
export type ChangePage = Schemas['ChangePage'];
export type Contract = Schemas['Contract'];
export type CostLine = Schemas['CostLine'];
export type ErrorBody = Schemas['ErrorBody'];
export type ErrorCode = Schemas['ErrorCode'];
export type FileRecord = Schemas['FileRecord'];
export type Invitation = Schemas['Invitation'];
export type Member = Schemas['Member'];
export type Priority = Schemas['Priority'];
export type Resource = Schemas['Resource'];
export type Role = Schemas['Role'];
export type SavedQuery = Schemas['SavedQuery'];
export type Site = Schemas['Site'];
export type Template = Schemas['Template'];
export type Ticket = Schemas['Ticket'];
export type TicketComment = Schemas['TicketComment'];
export type TicketEvent = Schemas['TicketEvent'];
export type TicketStatus = Schemas['TicketStatus'];
export type TicketSummary = Schemas['TicketSummary'];
export type User = Schemas['User'];
export type Workspace = Schemas['Workspace'];
