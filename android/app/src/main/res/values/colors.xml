<resources>
    <color name="page">#1a1a2e</color>
    <color name="accent">#4f46e5</color>
</resources>
