<data-extraction-rules>
  <!-- Android treats each domain apart: excluding root leaves the others in. -->
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <!-- Notifee's database stays behind: the new phone would count its reminders as set, with no alarms. -->
  <device-transfer>
    <include domain="database" path="RKStorage" />
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
