<resources>
    <color name="primary">#2563EB</color>
    <color name="accent">#2563EB</color>
    <color name="background">#FAFBFC</color>
</resources>
