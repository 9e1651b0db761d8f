from rest_framework.exceptions import PermissionDenied


class IncidentClosed(PermissionDenied):
    default_code = "incident_closed"
