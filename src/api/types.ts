import type { components } from "./schema.generated";

type Schemas = components["schemas"];

export type Account = Schemas["Account"];
export type Entry = Schemas["Entry"];
export type LessonDetail = Schemas["LessonDetail"];
export type LessonEstimate = Schemas["LessonEstimate"];
export type LessonLine = Schemas["LessonLine"];
export type LessonRecord = Schemas["LessonRecord"];
export type OperationResult = Schemas["OperationResult"];
export type PullResponse = Schemas["PullResponse"];
export type ReviewEventRecord = Schemas["ReviewEventRecord"];
export type SettingsRecord = Schemas["SettingsRecord"];
export type SignInRequest = Schemas["SignInRequest"];
export type StoreReceipt = Schemas["ReceiptRequest"];
export type SyncOperation = Schemas["PushRequest"]["operations"][number];
export type TargetMinutes = Schemas["CreateLessonRequest"]["targetMinutes"];
export type User = Schemas["User"];
export type WordFields = Schemas["WordFields"];
export type WordRecord = Schemas["WordRecord"];
