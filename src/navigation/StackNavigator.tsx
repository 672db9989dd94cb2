import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { AddendumFormScreen } from '../features/addenda/screens/AddendumFormScreen';
import { AddendumScreen } from '../features/addenda/screens/AddendumScreen';
import { AddendumSigningScreen } from '../features/addenda/screens/AddendumSigningScreen';
import { AnnotationScreen } from '../features/photos/screens/AnnotationScreen';
import { BrandingScreen } from '../features/branding/screens/BrandingScreen';
import { CaptureScreen } from '../features/wizard/screens/CaptureScreen';
import { ChargeFormScreen } from '../features/settlement/screens/ChargeFormScreen';
import { ComparisonScreen } from '../features/reports/screens/ComparisonScreen';
import { DefaultRatesScreen } from '../features/settings/screens/DefaultRatesScreen';
import { DeleteAccountScreen } from '../features/auth/screens/DeleteAccountScreen';
import { DevicesScreen } from '../features/settings/screens/DevicesScreen';
import { LicencesScreen } from '../features/settings/screens/LicencesScreen';
import { PdfScreen } from '../features/reports/screens/PdfScreen';
import { PhotoViewerScreen } from '../features/photos/screens/PhotoViewerScreen';
import { RentalFormScreen } from '../features/rentals/screens/RentalFormScreen';
import { RentalScreen } from '../features/rentals/screens/RentalScreen';
import { RenterFormScreen } from '../features/renters/screens/RenterFormScreen';
import { RenterScreen } from '../features/renters/screens/RenterScreen';
import { ReportScreen } from '../features/reports/screens/ReportScreen';
import { ScanScreen } from '../features/scan/screens/ScanScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { SettlementScreen } from '../features/settlement/screens/SettlementScreen';
import { SignInAgainScreen } from '../features/auth/screens/SignInAgainScreen';
import { SigningReportScreen } from '../features/signing/screens/SigningReportScreen';
import { SigningScreen } from '../features/signing/screens/SigningScreen';
import { SyncLogScreen } from '../features/sync/screens/SyncLogScreen';
import { ArchivedVehiclesScreen } from '../features/fleet/screens/ArchivedVehiclesScreen';
import { DamageHistoryScreen } from '../features/fleet/screens/DamageHistoryScreen';
import { EquipmentFormScreen } from '../features/fleet/screens/EquipmentFormScreen';
import { VehicleLayoutScreen } from '../features/fleet/screens/VehicleLayoutScreen';
import { VehicleRentalsScreen } from '../features/fleet/screens/VehicleRentalsScreen';
import { ZoneFormScreen } from '../features/fleet/screens/ZoneFormScreen';
import { VehicleFormScreen } from '../features/fleet/screens/VehicleFormScreen';
import { VehicleScreen } from '../features/fleet/screens/VehicleScreen';
import { WizardScreen } from '../features/wizard/screens/WizardScreen';
import type { StackRoutes } from '../shared/types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** On iOS, every screen that opens from a modal screen must be modal too. */
const MODAL: NativeStackNavigationOptions = { presentation: 'fullScreenModal' };

export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      <Stack.Screen name="Vehicle" component={VehicleScreen} />
      <Stack.Screen
        name="VehicleForm"
        component={VehicleFormScreen}
        options={MODAL}
      />
      <Stack.Screen name="VehicleLayout" component={VehicleLayoutScreen} />
      <Stack.Screen
        name="ZoneForm"
        component={ZoneFormScreen}
        options={MODAL}
      />
      <Stack.Screen
        name="EquipmentForm"
        component={EquipmentFormScreen}
        options={MODAL}
      />
      <Stack.Screen name="DamageHistory" component={DamageHistoryScreen} />
      <Stack.Screen name="VehicleRentals" component={VehicleRentalsScreen} />
      <Stack.Screen
        name="ArchivedVehicles"
        component={ArchivedVehiclesScreen}
      />
      <Stack.Screen name="Scan" component={ScanScreen} options={MODAL} />

      <Stack.Screen name="Renter" component={RenterScreen} />
      <Stack.Screen
        name="RenterForm"
        component={RenterFormScreen}
        options={MODAL}
      />
      <Stack.Screen name="Rental" component={RentalScreen} />
      <Stack.Screen
        name="RentalForm"
        component={RentalFormScreen}
        options={MODAL}
      />

      <Stack.Screen name="Wizard" component={WizardScreen} options={MODAL} />
      <Stack.Screen name="Capture" component={CaptureScreen} options={MODAL} />

      <Stack.Screen
        name="Annotation"
        component={AnnotationScreen}
        options={MODAL}
      />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={MODAL}
      />
      <Stack.Screen
        name="Settlement"
        component={SettlementScreen}
        options={MODAL}
      />
      <Stack.Screen
        name="ChargeForm"
        component={ChargeFormScreen}
        options={MODAL}
      />
      <Stack.Screen name="Signing" component={SigningScreen} options={MODAL} />
      <Stack.Screen
        name="SigningReport"
        component={SigningReportScreen}
        options={MODAL}
      />

      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Comparison" component={ComparisonScreen} />
      <Stack.Screen name="Pdf" component={PdfScreen} options={MODAL} />
      <Stack.Screen name="Addendum" component={AddendumScreen} />
      <Stack.Screen
        name="AddendumForm"
        component={AddendumFormScreen}
        options={MODAL}
      />
      <Stack.Screen
        name="AddendumSigning"
        component={AddendumSigningScreen}
        options={MODAL}
      />

      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen
        name="Branding"
        component={BrandingScreen}
        options={MODAL}
      />
      <Stack.Screen
        name="DefaultRates"
        component={DefaultRatesScreen}
        options={MODAL}
      />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
      <Stack.Screen name="SyncLog" component={SyncLogScreen} />
      <Stack.Screen
        name="SignInAgain"
        component={SignInAgainScreen}
        options={MODAL}
      />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={MODAL}
      />
    </Stack.Navigator>
  );
}
