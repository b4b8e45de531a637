from sotto.admin.section import NavigationEntry, NavigationGroup, Section
from sotto.admin.sections.imports.routes import IMPORTS_URL, router

section = Section(
    router, [NavigationEntry("Import", IMPORTS_URL, "cloud-upload", NavigationGroup.MUSEUM)]
)
