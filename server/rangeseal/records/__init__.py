"""The sealed record's format and rules, without I/O. The counterpart of the app's src/domain."""
