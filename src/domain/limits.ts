/**
 * Limits shared by the forms, the record schemas and the server. Together they
 * keep the largest valid report below `MAX_PUSH_BYTES`, so it can always sync.
 */
export const MAX_MEDIA_BYTES = 25_000_000;
export const MAX_PUSH_BYTES = 5_000_000;
export const MAX_PUSH_OP_COUNT = 25;

export const MAX_PHOTO_COUNT = 100;
export const MAX_ADDENDUM_PHOTO_COUNT = 20;
export const MAX_ANNOTATION_COUNT = 20;
export const MAX_ANNOTATION_POINT_COUNT = 60;
export const MAX_ZONE_COUNT = 40;
export const MAX_EQUIPMENT_COUNT = 150;
export const MAX_CHARGE_COUNT = 50;

/** A check-out holds its check-in's entries plus those added to the vehicle since. */
export const MAX_ZONE_ENTRY_COUNT = 2 * MAX_ZONE_COUNT;
export const MAX_EQUIPMENT_ENTRY_COUNT = 2 * MAX_EQUIPMENT_COUNT;

export const MIN_PLATE_LENGTH = 2;
export const MAX_PLATE_LENGTH = 12;
export const MAX_IDENTIFIER_LENGTH = 40;
export const MAX_NAME_LENGTH = 120;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_REMARKS_LENGTH = 5_000;
export const MAX_LEGAL_TEXT_LENGTH = 30_000;

export const MIN_VEHICLE_YEAR = 1900;
export const MAX_VEHICLE_YEAR = 2100;
export const MAX_ODOMETER_KM = 2_000_000;
export const MAX_TANK_LITRES = 1_000;
export const FULL_TANK_EIGHTHS = 8;
export const MAX_QUANTITY = 999;
export const MAX_AMOUNT_CENTS = 9_999_999_999;
export const MAX_UNIT_PRICE_CENTS = 999_999;
