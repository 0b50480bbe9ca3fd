<resources>
    <color name="accent">#ff6f02</color>
    <color name="bootsplash_background">#101010</color>
</resources>
