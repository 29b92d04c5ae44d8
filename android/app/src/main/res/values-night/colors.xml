<resources>
    <color name="accent">#93C5FD</color>
    <color name="page">#0F172A</color>
</resources>
