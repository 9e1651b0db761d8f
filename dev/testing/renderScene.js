import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { renderAsync } from "@testing-library/react-native";

import AppProviders from "~/app/AppProviders";
import SessionProvider from "~/app/SessionProvider";

import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { buildIncident, buildUser } from "./builders";
import { createSignedInSession } from "./createSignedInSession";
import { registerTeardown } from "./registerTeardown";
import { startSeededServer } from "./startSeededServer";

const Stack = createStackNavigator();

const SCENE_ROUTE_NAME = "SceneUnderTest";
const STUB_ROUTE_NAMES = [
  "ArrivalReports",
  "Assessment",
  "Conflict",
  "FacilityCapacity",
  "FacilityReply",
  "GroupTransport",
  "Incident",
  "IncidentPicker",
  "NewIncident",
  "NotifyFacility",
  "OwnerScanner",
  "PhotoCapture",
  "PhotoViewer",
  "RecordDetail",
  "RecordEditor",
  "Records",
  "RecordStatus",
  "ReportArrival",
  "ResolveDuplicate",
  "Scanner",
  "SyncQueue",
];

/**
 * Renders `Scene` with the real providers and user session, on fake adapters and the in-memory server.
 * `incident` is open and downloaded, unless it is null. `Scene` sits above the Incident route, and
 * every other route is an empty stub. With `initialServerMode`, the server starts in that mode and
 * `Scene` renders without waiting for the first download.
 */
export async function renderScene(
  Scene,
  {
    user = buildUser(),
    incident = buildIncident(),
    incidents = incident ? [incident] : [],
    adapters = createFakeAdapters(),
    params,
    initialServerMode,
    ...entities
  } = {},
) {
  const server = await startSeededServer({ incidents, ...entities });
  server.setMode(initialServerMode ?? "normal");
  const session = await startSession({ adapters, server, user });
  const { directory, records, sync } = session.stores;
  if (incident) await records.getState().openIncident(incident.id);
  if (!initialServerMode) {
    await directory.getState().refreshDirectory();
    await sync.getState().syncNow();
  }

  const navigationRef = createNavigationContainerRef();
  await renderAsync(
    <AppProviders adapters={adapters}>
      <SessionProvider session={session}>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: "Incident" }, { name: SCENE_ROUTE_NAME, params }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false, animation: "none" }}>
            <Stack.Screen name={SCENE_ROUTE_NAME} component={Scene} />
            {STUB_ROUTE_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} component={StubScene} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </SessionProvider>
    </AppProviders>,
  );

  return { session, server, adapters, getCurrentRoute: navigationRef.getCurrentRoute };
}

async function startSession({ adapters, server, user }) {
  const session = await createSignedInSession({ server, user, adapters });
  registerTeardown(() => session.close({ erase: false }));
  session.start();
  return session;
}

function StubScene() {
  return null;
}
