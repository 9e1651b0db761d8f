import { createStackNavigator } from "@react-navigation/stack";

import useOpenIncident from "~/hooks/useOpenIncident";
import ArrivalReports from "~/scenes/ArrivalReports";
import Assessment from "~/scenes/Assessment";
import Conflict from "~/scenes/Conflict";
import FacilityCapacity from "~/scenes/FacilityCapacity";
import FacilityReply from "~/scenes/FacilityReply";
import GroupTransport from "~/scenes/GroupTransport";
import Incident from "~/scenes/Incident";
import IncidentPicker from "~/scenes/IncidentPicker";
import NewIncident from "~/scenes/NewIncident";
import NotifyFacility from "~/scenes/NotifyFacility";
import OwnerScanner from "~/scenes/OwnerScanner";
import PhotoCapture from "~/scenes/PhotoCapture";
import PhotoViewer from "~/scenes/PhotoViewer";
import RecordDetail from "~/scenes/RecordDetail";
import RecordEditor from "~/scenes/RecordEditor";
import RecordStatus from "~/scenes/RecordStatus";
import ReportArrival from "~/scenes/ReportArrival";
import ResolveDuplicate from "~/scenes/ResolveDuplicate";
import Scanner from "~/scenes/Scanner";
import SyncQueue from "~/scenes/SyncQueue";

const Stack = createStackNavigator();

// Each scene draws its own header and scrolls its own body.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
// The back swipe would compete with panning a zoomed photo.
const PHOTO_SCREEN_OPTIONS = { gestureEnabled: false };

export default function StackNavigator() {
  const initialRouteName = useOpenIncident() ? "Incident" : "IncidentPicker";
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="IncidentPicker" component={IncidentPicker} />
      <Stack.Screen name="NewIncident" component={NewIncident} />
      <Stack.Screen name="Incident" component={Incident} />
      <Stack.Screen name="RecordDetail" component={RecordDetail} />
      <Stack.Screen name="RecordEditor" component={RecordEditor} />
      <Stack.Screen name="Scanner" component={Scanner} />
      <Stack.Screen name="OwnerScanner" component={OwnerScanner} />
      <Stack.Screen name="Assessment" component={Assessment} />
      <Stack.Screen name="PhotoCapture" component={PhotoCapture} options={PHOTO_SCREEN_OPTIONS} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewer} options={PHOTO_SCREEN_OPTIONS} />
      <Stack.Screen name="NotifyFacility" component={NotifyFacility} />
      <Stack.Screen name="FacilityReply" component={FacilityReply} />
      <Stack.Screen name="RecordStatus" component={RecordStatus} />
      <Stack.Screen name="FacilityCapacity" component={FacilityCapacity} />
      <Stack.Screen name="ReportArrival" component={ReportArrival} />
      <Stack.Screen name="ArrivalReports" component={ArrivalReports} />
      <Stack.Screen name="GroupTransport" component={GroupTransport} />
      <Stack.Screen name="ResolveDuplicate" component={ResolveDuplicate} />
      <Stack.Screen name="Conflict" component={Conflict} />
      <Stack.Screen name="SyncQueue" component={SyncQueue} />
    </Stack.Navigator>
  );
}
