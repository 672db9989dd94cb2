import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Language } from '../../domain/entities/fields';
import type { Photo } from '../../domain/entities/photo';
import type { PhotoTarget } from '../../services/media/captureService';
import type { SampleSource } from '../../services/pdf/pdfFileService';
import type { PdfTarget } from '../../services/pdf/pdfTarget';
import type { ChargeInput } from '../../services/reports/inspectionService';
import type { PhotoOwner } from '../../services/reports/photoService';

export type TabRoutes = {
  Home: undefined;
  Rentals: undefined;
  Fleet: undefined;
  Renters: undefined;
  History: undefined;
};

interface RentalPartyParams {
  /** Passes the new record back to the rental form, instead of opening it. */
  isForRental?: boolean;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Vehicle: { vehicleId: string };
  /** `vehicleId` edits that vehicle; `sourceVehicleId` duplicates it. */
  VehicleForm:
    | (RentalPartyParams & { vehicleId?: string; sourceVehicleId?: string })
    | undefined;
  VehicleLayout: { vehicleId: string; tab?: 'zones' | 'equipment' };
  ZoneForm: { vehicleId: string; zoneId?: string };
  /** `itemId` edits that item; `zoneId` preselects. */
  EquipmentForm: { vehicleId: string; itemId?: string; zoneId?: string };
  DamageHistory: { vehicleId: string };
  VehicleRentals: { vehicleId: string };
  ArchivedVehicles: undefined;
  Scan: undefined;

  Renter: { renterId: string };
  /** `renterId` edits that renter; `fullName` prefills a new one. */
  RenterForm:
    (RentalPartyParams & { renterId?: string; fullName?: string }) | undefined;
  Rental: { rentalId: string };
  /** `rentalId` edits that rental; the other ids preselect. */
  RentalForm:
    { rentalId?: string; vehicleId?: string; renterId?: string } | undefined;

  Wizard: { reportId: string };
  /** A camera for photos outside the walk-around: dashboard, equipment, addendum. */
  Capture: { owner: PhotoOwner; target: PhotoTarget; title: string };

  Annotation: { owner: PhotoOwner; photoId: string };
  /** Read-only, and its photos can come from several records, so it takes values. */
  PhotoViewer: {
    photos: Photo[];
    photoId: string;
    plate: string;
    title: string;
    /** Replaces the app's language, as on the renter's step. */
    language?: Language;
  };
  Settlement: { reportId: string };
  /** `charge` prefills the form. With the `id` of an existing line, it edits that line. */
  ChargeForm: { reportId: string; charge: ChargeInput };
  Signing: { reportId: string };
  /** The whole report and its terms, in the signer's language. */
  SigningReport: { reportId: string; language: Language };

  Report: { reportId: string };
  /** `reportId` is the check-out's. */
  Comparison: { reportId: string };
  /** Builds the PDF if it does not exist yet, then shows it. */
  Pdf: {
    source: PdfTarget | SampleSource;
    /** Set when the renter has just signed and may still hold the phone. */
    renterLanguage?: Language;
  };
  Addendum: { addendumId: string };
  AddendumForm: { reportId: string };
  AddendumSigning: { reportId: string };

  Settings: undefined;
  Branding: undefined;
  DefaultRates: undefined;
  Devices: undefined;
  Licences: undefined;
  SyncLog: undefined;
  SignInAgain: undefined;
  DeleteAccount: undefined;
};

/** Identifies a code that the server has mailed to `email`. */
export type CodeChallenge = { email: string; challengeId: string };

export type SignInRoutes = {
  SignIn: undefined;
  SignInCode: CodeChallenge;
};

export type SignInScreenProps<Route extends keyof SignInRoutes> =
  NativeStackScreenProps<SignInRoutes, Route>;

export type ScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;
