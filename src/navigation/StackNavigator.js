import { createStackNavigator } from "@react-navigation/stack";

import useOpenIncident from "~/hooks/useOpenIncident";
import Conflict from "~/scenes/Conflict";
import IncidentPicker from "~/scenes/IncidentPicker";
import NewIncident from "~/scenes/NewIncident";
import RecordDetail from "~/scenes/RecordDetail";
import RecordEditor from "~/scenes/RecordEditor";
import RecordList from "~/scenes/RecordList";
import SyncQueue from "~/scenes/SyncQueue";

const Stack = createStackNavigator();

// Each scene draws its own header and scrolls its own body.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export default function StackNavigator() {
  const initialRouteName = useOpenIncident() ? "Incident" : "IncidentPicker";
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="IncidentPicker" component={IncidentPicker} />
      <Stack.Screen name="NewIncident" component={NewIncident} />
      <Stack.Screen name="Incident" component={RecordList} />
      <Stack.Screen name="RecordDetail" component={RecordDetail} />
      <Stack.Screen name="RecordEditor" component={RecordEditor} />
      <Stack.Screen name="Conflict" component={Conflict} />
      <Stack.Screen name="SyncQueue" component={SyncQueue} />
    </Stack.Navigator>
  );
}
