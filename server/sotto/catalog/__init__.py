# Importing any catalogue module registers the session events that renew the revision.
from sotto.catalog import revision as revision
